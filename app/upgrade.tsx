import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Showcase } from '@/components/Showcase';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { showToast } from '@/context/prompt-store';
import { useIsPremium } from '@/hooks/usePremium';

import { PurchaseControls } from './upgrade/_components/PurchaseControls';

const FEATURES = [
  { name: 'statistics', icon: 'bar-chart', tone: 'link' },
  { name: 'pdf', icon: 'picture-as-pdf', tone: 'violet' },
  { name: 'noAds', icon: 'block', tone: 'positive' },
] as const;

export function UpgradeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isPremium = useIsPremium();

  function handleUnlocked() {
    showToast(`${t('premium.active')}. ${t('premium.thanks')}`);
    // The user may have left this screen while the store was responding.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Showcase
        title={t('premium.title')}
        tagline={t('premium.tagline')}
        emblem={<Icon name="workspace-premium" size={48} color="onBrand" />}
      >
        <Group>
          {FEATURES.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`premium.features.${name}`)}
              detail={t(`premium.features.${name}Detail`)}
            />
          ))}
        </Group>
        {isPremium && (
          <Banner tone="positive" message={`${t('premium.active')}. ${t('premium.thanks')}`} />
        )}
        {isPremium === false && <PurchaseControls onUnlocked={handleUnlocked} />}
      </Showcase>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={[styles.backButton, { top: top + 10 }]}
      />
    </>
  );
}

const styles = StyleSheet.create({ backButton: { position: 'absolute', left: SPACE.sm } });
