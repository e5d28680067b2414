import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './Text';

type SectionTitleProps = { children: string };

export function SectionTitle({ children }: SectionTitleProps) {
  return (
    <Text role="heading" aria-level={2} variant="eyebrow" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.sm, marginHorizontal: SPACE.sm } });
