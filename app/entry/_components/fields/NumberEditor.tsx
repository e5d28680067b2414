import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { useFormat } from '@/hooks/useFormat';
import { describeProblem } from '@/i18n/problems';
import { parseNumber, stringifyNumber } from '@/rules/parse-number';
import type { PropertyValue } from '@/types/database';

import { type ValueEditorProps, valueEditorStyles } from './value-editor';

/** Saves the typed text whenever it parses. Otherwise the value from before the edit is kept. */
export function NumberEditor({ property, value, onChange }: ValueEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<{ text: string; originalValue: PropertyValue | undefined }>();
  const [isFocused, setIsFocused] = useState(false);
  const storedText = typeof value === 'number' ? stringifyNumber(value, format.decimalMark()) : '';
  const text = draft?.text ?? storedText;
  const reading = text.trim() === '' ? undefined : parseNumber(text, format.decimalMark());
  const showsInterpretation =
    reading?.value !== undefined && /[.,]\d{3}$/.test(text) && text !== storedText;
  // While focused, a sign or separator alone is an incomplete number, not an error.
  const showsProblem = !isFocused || /[^-+.,\s]/.test(text);

  function handleChange(nextText: string) {
    const originalValue = draft ? draft.originalValue : value;
    setDraft({ text: nextText, originalValue });
    const nextValue =
      nextText.trim() === ''
        ? undefined
        : (parseNumber(nextText, format.decimalMark()).value ?? originalValue);
    onChange(nextValue, { isTyping: true });
  }

  function handleBlur() {
    setIsFocused(false);
    if (draft && !reading?.problem) setDraft({ text, originalValue: value });
  }

  return (
    <Field
      hint={showsInterpretation ? t('common.readAs', { amount: storedText }) : undefined}
      error={showsProblem && reading?.problem ? describeProblem(reading.problem) : undefined}
    >
      <Input
        aria-label={property.name}
        placeholder={t('databases.emptyValue')}
        // The iOS decimal pad has no minus key.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        value={text}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={valueEditorStyles.input}
      />
    </Field>
  );
}
