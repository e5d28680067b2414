import { type FunctionComponent, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROPERTY_ICONS } from '@/components/database/property-types';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { SIZE, SPACE } from '@/constants/theme';
import { saveEntryValue } from '@/context/entry-actions';
import { showProblem } from '@/context/prompt-store';
import type { SaveOptions } from '@/context/storage/save-queue';
import type { EntryReference, Property, PropertyType, PropertyValue } from '@/types/database';

import { NumberEditor } from './NumberEditor';
import { SheetEditor } from './SheetEditor';
import { TextEditor } from './TextEditor';
import { UrlEditor } from './UrlEditor';
import type { ValueEditorProps } from './value-editor';

type PropertyFieldProps = {
  reference: EntryReference;
  property: Property;
  value: PropertyValue | undefined;
};

function CheckboxEditor({ property, value, onChange }: ValueEditorProps) {
  return (
    <Checkbox
      label={property.name}
      isChecked={value === true}
      onToggle={() => onChange(value !== true)}
      style={styles.checkbox}
    />
  );
}

const EDITORS: Record<PropertyType, FunctionComponent<ValueEditorProps>> = {
  text: TextEditor,
  number: NumberEditor,
  date: SheetEditor,
  status: SheetEditor,
  tags: SheetEditor,
  checkbox: CheckboxEditor,
  url: UrlEditor,
};

export const PropertyField = memo(function PropertyField({
  reference,
  property,
  value,
}: PropertyFieldProps) {
  const Editor = EDITORS[property.type];

  function saveValue(nextValue: PropertyValue | undefined, options?: SaveOptions) {
    if (typeof nextValue === 'string' && nextValue.length > LIMITS.textLength)
      showProblem('problems.textLong');
    else saveEntryValue(reference, property.id, nextValue, options);
  }

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon name={PROPERTY_ICONS[property.type]} size={16} color="muted" />
        <Text variant="small" color="muted" numberOfLines={3} style={layout.fill}>
          {property.name}
        </Text>
      </View>
      <View style={layout.fill}>
        <Editor
          databaseId={reference.databaseId}
          property={property}
          value={value}
          onChange={saveValue}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  label: {
    width: '34%',
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  checkbox: { alignItems: 'flex-start' },
});
