import { confirmDeletion } from '@/context/prompt-store';
import { i18n } from '@/i18n';
import type { Database } from '@/types/database';

export function confirmDatabaseDeletion({ name }: Database): Promise<boolean> {
  return confirmDeletion(i18n.t('common.deleteTitle', { name }), i18n.t('databases.deleteMessage'));
}
