import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Card>
      <View style={styles.disc}>
        <Disc icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      <Text variant="small" color="muted" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', marginTop: SPACE.sm },
  message: { marginBottom: SPACE.sm },
});
