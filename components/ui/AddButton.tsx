import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type AddButtonProps = { label: string; onPress: () => void };

/** What a list leaves free at its end, so that the button covers no row. */
export const ADD_BUTTON_ROOM = SIZE.addButton + SPACE.lg;

export function AddButton({ label, onPress }: AddButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
      pressedStyle={styles.pressed}
    >
      <Icon name="add" size={30} color="onButton" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACE.xl,
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.button,
    boxShadow: SHADOW.floating,
  },
  pressed: { transform: [{ scale: 0.95 }] },
}));
