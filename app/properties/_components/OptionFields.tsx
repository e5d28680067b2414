import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowMenu } from '@/components/ui/drag/SortableList';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { createDeleteItem, createMoveItems } from '@/components/ui/menu-items';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { QuickAddField } from '@/components/ui/QuickAddField';
import { TextField } from '@/components/ui/TextField';
import { TONES } from '@/constants/theme';
import { confirmDeletion } from '@/context/prompt-store';
import { newId } from '@/device/ids';
import { type Draft, fieldProps } from '@/hooks/useDraft';
import { moveItem, upsert, withoutId } from '@/rules/lists';
import type { PropertyFormValues } from '@/rules/property-form';
import { addOptions, splitOptionNames } from '@/rules/property-options';
import type { PropertyOption } from '@/types/database';

type OptionFieldsProps = {
  form: Draft<PropertyFormValues>;
  countOptionUses: (optionId: string) => number;
};

export function OptionFields({ form, countOptionUses }: OptionFieldsProps) {
  const { t } = useTranslation();
  const options = useStore(form.store, (state) => state.values.options);
  const [menu, setMenu] = useState<RowMenu>();
  const setOptions = (nextOptions: PropertyOption[]) => form.setFieldValue('options', nextOptions);

  function addTypedOptions() {
    const { newOption, type } = form.state.values;
    const extended = addOptions(options, splitOptionNames(newOption, type), newId).value;
    // On failure, marking the field as blurred displays the schema's error for it.
    if (!extended) return form.setFieldMeta('newOption', (meta) => ({ ...meta, isBlurred: true }));
    setOptions(extended);
    form.setFieldValue('newOption', '');
  }

  async function deleteOption({ id, name }: PropertyOption) {
    const count = countOptionUses(id);
    if (
      count === 0 ||
      (await confirmDeletion(
        t('common.deleteTitle', { name }),
        t('databases.deleteOptionMessage', { count }),
      ))
    )
      setOptions(withoutId(options, id));
  }

  function openToneMenu(option: PropertyOption) {
    const items = TONES.map((tone): MenuItem => ({
      icon: 'circle',
      tone,
      title: t(`databases.tones.${tone}`),
      isChosen: tone === option.tone,
      onPress: () => setOptions(upsert(options, { ...option, tone })),
    }));
    setMenu({ title: option.name, items });
  }

  function openOptionMenu(option: PropertyOption, index: number) {
    const moveItems = createMoveItems(index, options.length, (step) =>
      setOptions(moveItem(options, index, index + step)),
    );
    setMenu({
      title: option.name,
      items: [...moveItems, createDeleteItem(() => deleteOption(option))],
    });
  }

  return (
    <Field label={t('databases.options')}>
      {options.map((option, index) => (
        <form.Field key={index} name={`options[${index}].name`}>
          {(field) => (
            <TextField
              label={t('databases.optionNumber', { number: index + 1 })}
              isLabelInside
              accessory={
                <>
                  <IconButton
                    icon="circle"
                    color={option.tone}
                    label={t('databases.optionColor', { name: option.name })}
                    onPress={() => openToneMenu(option)}
                  />
                  <IconButton
                    icon="more-vert"
                    color="muted"
                    label={t('common.moveOrEdit', { name: option.name })}
                    onPress={() => openOptionMenu(option, index)}
                  />
                </>
              }
              {...fieldProps(field)}
            />
          )}
        </form.Field>
      ))}
      <form.Field name="newOption">
        {(field) => (
          <QuickAddField
            label={t('databases.newOption')}
            onSubmit={addTypedOptions}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(undefined)} />}
    </Field>
  );
}
