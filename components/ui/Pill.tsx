import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type PillProps = { label: string; tone: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

/** A tinted label that cannot be pressed. */
export function Pill({ label, tone, icon, style }: PillProps) {
  const backgroundColor = useTheme()[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Text variant="label" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
