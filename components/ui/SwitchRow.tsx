import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATION, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useTransition } from '@/hooks/useMotion';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'detail' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

const THUMB = 22;
const TRAVEL = 18;

/** The whole row is the switch, so there is one target for thumbs and screen readers. */
export function SwitchRow({
  icon,
  tone,
  title,
  detail,
  disabled,
  value,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  const slide = useTransition('transform', DURATION.leave);
  return (
    <ListRow
      {...{ icon, tone, title, detail, disabled }}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, slide, { transform: [{ translateX: value ? TRAVEL : 0 }] }]}
          />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: THUMB + TRAVEL + 6,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.button },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onBrand,
  },
}));
