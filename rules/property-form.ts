import type { Property, PropertyOption, PropertyType } from '@/types/database';
import { NameSchema } from '@/types/primitives';

import { type FormReader, formSchema } from './form-schema';
import { addOptions, hasOptions, splitOptionNames } from './property-options';

export type PropertyFormValues = Omit<Property, 'id'> & {
  /** Text still in the quick-add field. Saving adds it, so it is not lost. */
  newOption: string;
};

function parseOptions(
  { type, options }: PropertyFormValues,
  { take, report }: FormReader,
): PropertyOption[] {
  return options.map((option, index) => {
    const field = `options[${index}].name`;
    const name = take(field, NameSchema, option.name) ?? '';
    if (type === 'tags' && name.includes(',')) report(field, 'databases.problems.tagComma');
    if (options.slice(0, index).some((other) => other.name.trim() === name))
      report(field, 'databases.problems.duplicateName');
    return { ...option, name };
  });
}

/** `usedNames` are the names of the other properties. `isTypeAllowed` reports lossless conversion. */
export function createPropertySchema(
  usedNames: readonly string[],
  isTypeAllowed: (type: PropertyType) => boolean,
  createId: () => string,
) {
  return formSchema((values: PropertyFormValues, reader): Omit<Property, 'id'> | undefined => {
    const { type } = values;
    const name = reader.take('name', NameSchema, values.name) ?? '';
    if (usedNames.includes(name)) reader.report('name', 'databases.problems.duplicateName');
    if (!isTypeAllowed(type)) reader.report('type', 'databases.problems.typeConflict');
    if (!hasOptions(type)) return { name, type, options: [] };
    const options = addOptions(
      parseOptions(values, reader),
      splitOptionNames(values.newOption, type),
      createId,
    );
    return options.problem === undefined
      ? { name, type, options: options.value }
      : reader.report('newOption', options.problem);
  });
}
