import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
}));
