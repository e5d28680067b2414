import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/Loaded';
import { ReminderGroup } from '@/components/ReminderGroup';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { settingsStore } from '@/context/settings-store';

import { PreferencesGroup } from './settings/_components/PreferencesGroup';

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
      <Loaded stores={[settingsStore]}>
        <ReminderGroup />
        <PreferencesGroup />
      </Loaded>
    </Screen>
  );
}
