import { StyleSheet } from 'react-native';

import { profileStore } from '@/context/profile-store';
import { useSaved } from '@/context/storage/saved-store';
import { useFormat } from '@/hooks/useFormat';

import { Private, type PrivateProps } from './Private';
import { FittedText } from './ui/FittedText';
import { Text } from './ui/Text';

export type AmountProps = Omit<PrivateProps, 'children'> & {
  minor: number;
  /** How many digits `minor` carries beyond the minor unit. */
  extraDigits?: number;
};

/** Pay in the profile's currency, hidden under blur. Centred, it shrinks to fit its line. */
export function Amount({ minor, extraDigits, variant = 'title', ...props }: AmountProps) {
  const currency = useSaved(profileStore, (profile) => profile?.currency);
  const format = useFormat();
  const Figure = props.centered ? FittedText : Text;
  if (!currency) return null;
  return (
    <Private variant={variant} {...props}>
      <Figure variant={variant} style={styles.figure} {...props}>
        {format.money(minor, currency, extraDigits)}
      </Figure>
    </Private>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
