import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type DiscProps = { icon?: IconName; emoji?: string; tone?: Tone; size?: number };

export function Disc({ icon, emoji, tone = 'link', size = SIZE.disc }: DiscProps) {
  const backgroundColor = useTheme()[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.55} color={tone} />
      ) : (
        <Text
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
        >
          {emoji}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
