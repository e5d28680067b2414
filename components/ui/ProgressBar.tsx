import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

export type ProgressBarProps = {
  label: string;
  /** From 0 to 1. Without one, the bar is an empty track that says nothing. */
  share: number | undefined;
};

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function ProgressBar({ label, share }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useTheme();
  if (share === undefined) return <View style={styles.track} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <LinearGradient
        colors={[colors.brand, colors.mint]}
        start={LEFT}
        end={RIGHT}
        style={[styles.fill, { width: `${share * 100}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
