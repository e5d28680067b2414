import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { createDatabase, type NewDatabase, updateDatabase } from '@/context/database-actions';
import { DEFAULT_DATABASE_ICON } from '@/context/database-templates';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import type { Database } from '@/types/database';
import { NameSchema } from '@/types/primitives';

import { EmojiField } from '../ui/EmojiField';
import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

type DatabaseSheetProps = {
  /** The database to rename. Without one, the sheet creates a database from `template`. */
  database?: Database;
  template?: NewDatabase;
  onClose: () => void;
};

const ICON_SUGGESTIONS = [
  DEFAULT_DATABASE_ICON,
  '🧾',
  '🔁',
  '📚',
  '📝',
  '💡',
  '🎯',
  '🍳',
  '✈️',
  '🏠',
  '💼',
] as const;
const DatabaseFormSchema = v.object({ name: NameSchema, icon: v.string() });

export function DatabaseSheet({ database, template, onClose }: DatabaseSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [createdId, setCreatedId] = useState<string>();
  const { name = '', icon = DEFAULT_DATABASE_ICON, properties = [] } = database ?? template ?? {};
  const form = useDraft({
    initial: { name, icon },
    schema: DatabaseFormSchema,
    onSave(fields) {
      if (database) updateDatabase(database.id, () => fields);
      else setCreatedId(createDatabase({ ...fields, properties }));
    },
  });

  function handleClose() {
    onClose();
    if (createdId) navigate('database', { databaseId: createdId });
  }

  return (
    <FormSheet
      form={form}
      title={t(database ? 'databases.rename' : 'databases.create')}
      onClose={handleClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('common.name')} {...fieldProps(field)} />}
      </form.Field>
      <form.Field name="icon">
        {(field) => (
          <EmojiField
            label={t('databases.icon')}
            suggestions={ICON_SUGGESTIONS}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
