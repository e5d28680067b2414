import { useTranslation } from 'react-i18next';

import { Showcase } from '@/components/Showcase';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { SelectRow } from '@/components/ui/SelectRow';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_CHOICES } from '@/constants/languages';
import { openRestore } from '@/context/backup-status-store';
import { useLocale } from '@/context/locale-store';
import { changeSettings, settingsStore } from '@/context/settings-store';
import { useLoadStatus } from '@/hooks/useLoadStatus';

type WelcomeScreenProps = { onStart: () => void };

export function WelcomeScreen({ onStart }: WelcomeScreenProps) {
  const { t } = useTranslation();
  const shownLanguage = useLocale((locale) => locale.language);
  const canSaveLanguage = useLoadStatus([settingsStore]) === 'ready';
  return (
    <Showcase title={t('common.appName')} tagline={t('onboarding.tagline')}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('onboarding.welcomeTitle')}
      </Text>
      <Text variant="small" color="muted">
        {t('onboarding.welcomeMessage')}
      </Text>
      {canSaveLanguage && (
        <Group>
          <SelectRow
            icon="translate"
            title={t('settings.language')}
            choices={LANGUAGE_CHOICES}
            value={shownLanguage}
            onChange={(language) => changeSettings({ language })}
          />
        </Group>
      )}
      <Button label={t('onboarding.getStarted')} onPress={onStart} />
      <Button variant="link" label={t('backup.restore')} onPress={openRestore} />
    </Showcase>
  );
}
