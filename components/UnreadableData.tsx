import { useTranslation } from 'react-i18next';

import { openRestore, resetBackupStatus } from '@/context/backup-status-store';
import { confirm, showToast } from '@/context/prompt-store';
import type { Loadable, LoadProblem } from '@/context/storage/saved-store';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

type UnreadableDataProps = { stores: readonly Loadable[]; problem: LoadProblem };

export function UnreadableData({ stores, problem }: UnreadableDataProps) {
  const { t } = useTranslation();

  async function retry() {
    const results = await Promise.all(stores.map((store) => store.load()));
    if (results.includes(false)) showToast(t('storage.stillUnreadable'));
  }

  async function quarantineDamagedData() {
    const confirmLabel = t('storage.setAside');
    if (
      !(await confirm({
        title: t('storage.setAsideTitle'),
        message: t('storage.setAsideMessage'),
        confirmLabel,
      }))
    )
      return;
    // The automatic backup may hold an intact copy, which the next upload must not replace.
    await resetBackupStatus();
    const damaged = stores.filter((store) => store.getState().status === 'damaged');
    await Promise.all(damaged.map((store) => store.setAside())).catch(() =>
      showToast(t('storage.stillUnreadable')),
    );
  }

  return (
    <EmptyState
      icon="sd-card-alert"
      tone="warning"
      title={t('storage.unreadableTitle')}
      message={t(`storage.${problem}`)}
    >
      <Button label={t('common.tryAgain')} icon="refresh" onPress={retry} />
      <Button
        variant="secondary"
        icon="restore"
        label={t('backup.restore')}
        onPress={openRestore}
      />
      {problem === 'damaged' && (
        <Button variant="link" label={t('storage.setAside')} onPress={quarantineDamagedData} />
      )}
    </EmptyState>
  );
}
