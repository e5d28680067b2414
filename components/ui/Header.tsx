import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { LogoMark } from './LogoTile';
import { Text } from './Text';

export type HeaderProps = {
  eyebrow: string;
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
};

export function Header({ eyebrow, title, actions, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[layout.column, styles.content]}>
        {onBack ? (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        ) : (
          <View style={styles.mark}>
            <LogoMark size={36} />
          </View>
        )}
        <View style={layout.fill}>
          <Text variant="eyebrow" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
          <Text role="heading" variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { zIndex: 1, backgroundColor: colors.surface, boxShadow: SHADOW.bar },
  content: {
    minHeight: SIZE.touch + 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 10,
  },
  mark: { paddingHorizontal: SPACE.sm },
  actions: { flexDirection: 'row' },
}));
