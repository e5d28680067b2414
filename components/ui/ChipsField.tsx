import { View } from 'react-native';

import { Chip } from './Chip';
import { Field, type InputProps } from './Field';
import type { IconName } from './Icon';
import { layout } from './layout';

export type Choice<Value> = { value: Value; label: string; icon?: IconName };

type ChipsFieldProps<Value> = InputProps<Value> & { choices: readonly Choice<NoInfer<Value>>[] };

/** One choice out of a few. */
export function ChipsField<Value>({
  label,
  hint,
  error,
  style,
  value,
  onChange,
  choices,
}: ChipsFieldProps<Value>) {
  return (
    <Field {...{ label, hint, error, style }}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            icon={choice.icon}
            isChosen={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Field>
  );
}
