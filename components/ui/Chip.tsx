import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Pick<TouchableProps, 'aria-label' | 'disabled'> & {
  label: string;
  onPress: () => void;
  isChosen?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  tone?: Tone;
};

export function Chip({
  label,
  onPress,
  isChosen = false,
  role = 'radio',
  icon,
  tone = 'link',
  ...props
}: ChipProps) {
  const styles = useStyles();
  const colors = useTheme();
  const color = isChosen ? tone : 'text';
  const shownIcon = role === 'checkbox' && isChosen ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isChosen && { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
      ]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
