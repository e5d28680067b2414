import { useEffect } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useDevSettings } from '../dev-settings';

export function PlaceholderBanner({ onFailure }: { onFailure: () => void }) {
  const styles = useStyles();
  const adOutcome = useDevSettings((settings) => settings.adOutcome);

  useEffect(() => {
    if (adOutcome === 'fails') onFailure();
  }, [adOutcome, onFailure]);

  return (
    <View style={styles.banner}>
      <Text variant="caption" color="muted" centered>
        Ad placeholder
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    height: 50,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.row,
  },
}));
