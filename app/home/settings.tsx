import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/Loaded';
import { ReminderGroup } from '@/components/ReminderGroup';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { settingsStore } from '@/context/settings-store';

import { BackupRow } from './settings/_components/BackupRow';
import { PreferencesGroup } from './settings/_components/PreferencesGroup';
import { PremiumGroup } from './settings/_components/PremiumGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen eyebrow={t('common.appName')} title={t('tabs.settings')}>
      <Group title={t('settings.payGroup')}>
        <ListRow
          icon="account-balance-wallet"
          tone="positive"
          title={t('settings.salaryProfile')}
          detail={t('settings.salaryProfileDetail')}
          onPress={() => navigate('salary')}
        />
        <ListRow
          icon="calendar-month"
          tone="positive"
          title={t('schedule.title')}
          detail={t('schedule.linkDetail')}
          onPress={() => navigate('schedule')}
        />
      </Group>
      <PremiumGroup />
      <Loaded stores={[settingsStore]}>
        <ReminderGroup />
        <PreferencesGroup />
      </Loaded>
      <Group title={t('settings.supportGroup')}>
        <BackupRow />
        <ListRow
          icon="help-outline"
          tone="teal"
          title={t('help.title')}
          detail={t('help.linkDetail')}
          onPress={() => navigate('help')}
        />
        <ListRow
          icon="info-outline"
          tone="teal"
          title={t('about.title')}
          onPress={() => navigate('about')}
        />
      </Group>
    </Screen>
  );
}
