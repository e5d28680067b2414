import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/LanguageRow';
import { Group } from '@/components/ui/Group';
import { SelectRow } from '@/components/ui/SelectRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setBlurDefault } from '@/context/blur-store';
import { changeSettings, settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { THEME_CHOICES } from '@/types/settings';

export function PreferencesGroup() {
  const { t } = useTranslation();
  const settings = useSaved(settingsStore);
  return (
    <Group title={t('settings.appGroup')}>
      <SelectRow
        icon="contrast"
        title={t('settings.theme')}
        choices={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <LanguageRow />
      <SwitchRow
        icon="visibility-off"
        title={t('settings.blurDefault')}
        detail={t('settings.blurDefaultDetail')}
        value={settings.blurDefault}
        onChange={setBlurDefault}
      />
      <SwitchRow
        icon="vibration"
        title={t('settings.haptics')}
        value={settings.haptics}
        onChange={(haptics) => changeSettings({ haptics })}
      />
      {settings.haptics && (
        <SwitchRow
          icon="touch-app"
          title={t('settings.hapticTick')}
          detail={t('settings.hapticTickDetail')}
          value={settings.hapticTick}
          onChange={(hapticTick) => changeSettings({ hapticTick })}
        />
      )}
    </Group>
  );
}
