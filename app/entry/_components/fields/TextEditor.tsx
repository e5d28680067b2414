import { useTranslation } from 'react-i18next';

import { GrowingInput } from '../GrowingInput';
import { type ValueEditorProps, valueEditorStyles } from './value-editor';

export function TextEditor({ property, value, onChange }: ValueEditorProps) {
  const { t } = useTranslation();
  return (
    <GrowingInput
      aria-label={property.name}
      placeholder={t('databases.emptyValue')}
      value={typeof value === 'string' ? value : ''}
      onChangeText={(text) => onChange(text, { isTyping: true })}
      style={valueEditorStyles.input}
    />
  );
}
