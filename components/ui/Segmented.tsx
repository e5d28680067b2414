import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { Choice } from './ChipsField';
import type { InputProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedProps<Value> = InputProps<Value> & { choices: readonly Choice<NoInfer<Value>>[] };

/** Two or three choices in one bar. The label is only spoken. */
export function Segmented<Value>({
  label,
  value,
  onChange,
  choices,
  style,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.bar, style]}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const color = isChosen ? 'link' : 'muted';
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {choice.icon && <Icon name={choice.icon} size={18} color={color} />}
            <Text variant="label" color={color} centered style={styles.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.linkTint },
  label: { flexShrink: 1 },
}));
