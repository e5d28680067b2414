import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/LanguageRow';
import { Showcase } from '@/components/Showcase';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { openRestore } from '@/context/backup-status-store';
import { settingsStore } from '@/context/settings-store';
import { useLoadStatus } from '@/hooks/useLoadStatus';

type WelcomeScreenProps = { onStart: () => void };

export function WelcomeScreen({ onStart }: WelcomeScreenProps) {
  const { t } = useTranslation();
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
          <LanguageRow />
        </Group>
      )}
      <Button label={t('onboarding.getStarted')} onPress={onStart} />
      <Button variant="link" label={t('backup.restore')} onPress={openRestore} />
    </Showcase>
  );
}
