import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type CrashScreenProps = { onRetry: () => void };

export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('common.appName')} title={t('common.error')}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
