import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const ICONS = {
  link: 'info-outline',
  positive: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
} as const;

type BannerProps = {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, tone = 'link', action }: BannerProps) {
  const backgroundColor = useTheme()[`${tone}Tint`];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={ICONS[tone]} size={20} color={tone} />
      <View style={layout.fill}>
        <Text role={tone === 'link' ? undefined : 'alert'} variant="small">
          {message}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginBottom: -SPACE.sm,
    paddingHorizontal: 0,
  },
});
