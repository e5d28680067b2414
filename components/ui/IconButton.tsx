import { type ColorName, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'onPress'> & {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
};

export function IconButton({ icon, label, onPress, color, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
  pressed: { backgroundColor: colors.pressed },
}));
