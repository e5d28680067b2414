import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/context/prompt-store';
import { requestPermission, useNotificationPermission } from '@/context/reminder-store';
import { useServices } from '@/context/ServicesContext';
import { changeSettings, settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';
import { REMINDER_TYPES, type ReminderSetting } from '@/rules/reminders';

import { ReminderTimeSheet } from './ReminderTimeSheet';
import { Banner } from './ui/Banner';
import { Group } from './ui/Group';
import { ListRow } from './ui/ListRow';
import { SectionTitle } from './ui/SectionTitle';
import { SwitchRow } from './ui/SwitchRow';

/** The reminder controls of Payday and Settings. Requires a loaded `settingsStore`. */
export function ReminderGroup() {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifier } = useServices();
  const settings = useSaved(settingsStore);
  const isDenied = useNotificationPermission() === 'denied';
  const [isEditingTime, setIsEditingTime] = useState(false);
  if (!notifier) return null;

  const toggleReminder = async (setting: ReminderSetting, isEnabled: boolean) => {
    const permission = isEnabled ? await requestPermission(notifier) : 'granted';
    if (permission === 'granted') changeSettings({ [setting]: isEnabled });
    if (permission === 'undetermined') showToast(t('reminders.notAllowed'));
  };

  async function openSystemSettings() {
    try {
      await openSettings();
    } catch {
      showToast(t('reminders.settingsUnavailable'));
    }
  }

  return (
    <>
      <SectionTitle>{t('reminders.title')}</SectionTitle>
      {isDenied && (
        <Banner
          tone="warning"
          message={t('reminders.denied')}
          action={{ label: t('reminders.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <Group>
        {REMINDER_TYPES.map(({ setting, daysBefore }) => (
          <SwitchRow
            key={setting}
            icon={daysBefore === 0 ? 'notifications-active' : 'notifications-none'}
            tone="violet"
            title={
              daysBefore === 0
                ? t('reminders.onPayday')
                : t('reminders.daysBefore', { days: daysBefore })
            }
            disabled={isDenied}
            value={settings[setting] && !isDenied}
            onChange={(isEnabled) => toggleReminder(setting, isEnabled)}
          />
        ))}
        <ListRow
          icon="schedule"
          tone="violet"
          title={t('reminders.time')}
          detail={format.time(settings.notifyTime)}
          disabled={isDenied}
          onPress={() => setIsEditingTime(true)}
        />
      </Group>
      {isEditingTime && (
        <ReminderTimeSheet
          notifyTime={settings.notifyTime}
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </>
  );
}
