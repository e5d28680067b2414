import { type AnyFieldMeta, type DeepKeys, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';

import { describeProblem } from '@/i18n/problems';

type DraftOptions<Values, Saved> = {
  initial: Values;
  /** Its messages are translation keys. */
  schema: v.GenericSchema<NoInfer<Values>, Saved>;
  onSave: (saved: Saved) => unknown;
};

/** A form as every form here behaves: errors on blur and on submit, and Submit never disabled. */
export function useDraft<Values, Saved>({ initial, schema, onSave }: DraftOptions<Values, Saved>) {
  const [defaultValues] = useState(initial);
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: schema as v.GenericSchema<Values, unknown> },
    listeners: { onBlur: ({ formApi }) => void formApi.validate('change') },
    onSubmit: ({ value }) => onSave(v.parse(schema, value)),
    onSubmitInvalid({ formApi }) {
      for (const name of Object.keys(formApi.state.fieldMeta) as DeepKeys<Values>[]) {
        formApi.setFieldMeta(name, (meta) => ({ ...meta, isBlurred: true }));
      }
    },
  });
}

export type Draft<Values> = ReturnType<typeof useDraft<Values, unknown>>;

type DraftField<Value> = {
  state: { value: Value; meta: AnyFieldMeta };
  handleChange(value: NoInfer<Value>): void;
  handleBlur(): void;
};

/** Joins a `form.Field` to any of the app's field components. */
export function fieldProps<Value>(field: DraftField<Value>) {
  const { value, meta } = field.state;
  const problem: string | undefined = meta.isBlurred ? meta.errors[0]?.message : undefined;
  return {
    value,
    onChange: (next: Value) => field.handleChange(next),
    onBlur: () => field.handleBlur(),
    error: problem && describeProblem(problem),
  };
}
