import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onButton',
  secondary: 'text',
  danger: 'danger',
  link: 'link',
} satisfies Record<string, ColorName>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      pressedStyle={styles.pressed}
      testID={testID}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && (
        <Icon name={icon} size={20} color={variant === 'secondary' ? 'link' : color} />
      )}
      <Text variant="strong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.button, boxShadow: SHADOW.button },
  secondary: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.track },
  danger: { backgroundColor: colors.dangerTint },
  link: { minHeight: SIZE.touch, paddingHorizontal: SPACE.xs },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  label: { flexShrink: 1 },
}));
