import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from '@/components/database/OptionChips';
import { Button } from '@/components/ui/Button';
import { QuickAddField } from '@/components/ui/QuickAddField';
import { Sheet } from '@/components/ui/Sheet';
import { saveProperty } from '@/context/property-actions';
import { newId } from '@/device/ids';
import { useOverlay } from '@/hooks/useOverlay';
import { describeProblem } from '@/i18n/problems';
import { listIds, toggled } from '@/rules/lists';
import {
  addOptions,
  findOptionIds,
  getSelectedOptions,
  splitOptionNames,
} from '@/rules/property-options';

import type { ValueSheetProps } from './value-editor';

export function OptionSheet({ databaseId, property, value, onChange, onClose }: ValueSheetProps) {
  const { t } = useTranslation();
  const sheet = useOverlay(onClose);
  const [draft, setDraft] = useState<{ text: string; problem?: string }>({ text: '' });
  const selectedIds = listIds(getSelectedOptions(property, value));

  /** A status keeps only the last of `ids`, and closes the sheet. */
  function selectOptions(ids: string[]) {
    if (property.type === 'tags') return onChange([...new Set(ids)]);
    onChange(ids.at(-1));
    sheet.close();
  }

  /** Creates and selects the typed options. Returns false if the text is invalid. */
  function submitDraft(): boolean {
    const names = splitOptionNames(draft.text, property.type);
    if (names.length === 0) return true;
    const { value: options, problem } = addOptions(property.options, names, newId);
    setDraft({ text: options ? '' : draft.text, problem });
    if (!options) return false;
    saveProperty(databaseId, { ...property, options });
    selectOptions([...selectedIds, ...findOptionIds(options, names)]);
    return true;
  }

  function submitDraftAndClose() {
    if (submitDraft()) sheet.close();
  }

  return (
    <Sheet
      overlay={sheet}
      title={property.name}
      onDismiss={submitDraftAndClose}
      footer={<Button label={t('common.done')} onPress={submitDraftAndClose} />}
    >
      <OptionChips
        options={property.options}
        selectedIds={selectedIds}
        onToggle={(id) => selectOptions(toggled(selectedIds, id))}
      />
      <QuickAddField
        label={t('databases.newOption')}
        value={draft.text}
        error={draft.problem && describeProblem(draft.problem)}
        onChange={(text) => setDraft({ text })}
        onSubmit={submitDraft}
      />
    </Sheet>
  );
}
