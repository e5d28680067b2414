import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LogoTile } from '@/components/ui/LogoTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

const SECTIONS = ['privacy', 'accuracy', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { backupStore, billing, adSlot } = useServices();
  // The privacy text names only the services that this build includes.
  const paragraphs = {
    privacy: [
      t('about.privacy'),
      backupStore && t('about.privacyBackup'),
      billing && t('about.privacyBilling'),
      adSlot && t('about.privacyAds'),
    ],
    accuracy: [t('about.accuracy')],
    credits: [t('schedule.holidayCredit'), t('about.credits'), t('about.translations')],
  };

  return (
    <Screen eyebrow={t('tabs.settings')} title={t('about.title')}>
      <Card>
        <LogoTile />
        <View>
          <Text variant="display" centered>
            {t('common.appName')}
          </Text>
          <Text variant="small" color="muted" centered>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </Card>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Text role="heading" aria-level={2} variant="title">
            {t(`about.${section}Title`)}
          </Text>
          {paragraphs[section].filter(Boolean).map((paragraph) => (
            <Text key={paragraph} variant="small" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
