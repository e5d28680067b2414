import * as v from 'valibot';

export type FormReader = {
  /** Puts a problem, as a translation key, beside a field. */
  report(field: string, problem: string): undefined;
  /** A field's value through a schema, or undefined with its problem reported. */
  take<Output>(
    field: string,
    schema: v.GenericSchema<string, Output>,
    value: string,
  ): Output | undefined;
};

/** A schema for a form whose fields depend on one another. */
export function formSchema<Values, Saved>(
  read: (values: Values, reader: FormReader) => Saved | undefined,
): v.GenericSchema<Values, Saved> {
  return v.pipe(
    v.custom<Values>(() => true),
    v.rawTransform<Values, Saved>(({ dataset, addIssue, NEVER }) => {
      const report: FormReader['report'] = (key, message) => {
        addIssue({
          message,
          path: [{ type: 'unknown', origin: 'value', input: dataset.value, key, value: undefined }],
        });
      };
      const take: FormReader['take'] = (field, schema, value) => {
        const result = v.safeParse(schema, value);
        return result.success ? result.output : report(field, result.issues[0].message);
      };
      return read(dataset.value, { report, take }) ?? NEVER;
    }),
  );
}

/** A schema for typed text, from a reader that gives its value or else a problem. */
export function typedSchema<Value>(read: (typed: string) => Reading<Value>) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, Value>(({ dataset, addIssue, NEVER }) => {
      const reading = read(dataset.value);
      if (reading.problem === undefined) return reading.value;
      addIssue({ message: reading.problem });
      return NEVER;
    }),
  );
}

export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: string };
