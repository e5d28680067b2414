import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { listTypeChoices } from '@/components/database/property-types';
import { Banner } from '@/components/ui/Banner';
import { ChipsField } from '@/components/ui/ChipsField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { fieldProps } from '@/hooks/useDraft';
import { formatEntryTitle } from '@/i18n/value-format';
import { hasOptions } from '@/rules/property-options';
import { truncateText } from '@/rules/text';
import type { Database, Property } from '@/types/database';

import { usePropertyForm } from '../_hooks/usePropertyForm';
import { OptionFields } from './OptionFields';

type PropertySheetProps = {
  database: Database;
  property?: Property;
  onDelete: (property: Property) => void;
  onClose: () => void;
};

const MAX_LISTED_CONFLICTS = 5;

export function PropertySheet({ database, property, onDelete, onClose }: PropertySheetProps) {
  const { t } = useTranslation();
  const { form, getConversion, syncOptions, countOptionUses } = usePropertyForm(database, property);
  const type = useStore(form.store, (state) => state.values.type);
  const conflicts = getConversion(type)?.conflicts ?? [];
  const conflictLines = conflicts
    .slice(0, MAX_LISTED_CONFLICTS)
    .map((conflict) => `• ${formatEntryTitle(conflict)}: ${truncateText(conflict.text, 40)}`);

  return (
    <FormSheet
      form={form}
      title={t(property ? 'databases.editProperty' : 'databases.addProperty')}
      onDelete={property && (() => onDelete(property))}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('common.name')} {...fieldProps(field)} />}
      </form.Field>
      <form.Field name="type" listeners={{ onChange: ({ value }) => syncOptions(value) }}>
        {(field) => (
          <ChipsField
            label={t('databases.type')}
            choices={listTypeChoices(t)}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      {conflicts.length > 0 && (
        <Banner
          tone="warning"
          message={[t('databases.conflicts', { count: conflicts.length }), ...conflictLines].join(
            '\n',
          )}
        />
      )}
      {hasOptions(type) && conflicts.length === 0 && (
        <OptionFields form={form} countOptionUses={countOptionUses} />
      )}
    </FormSheet>
  );
}
