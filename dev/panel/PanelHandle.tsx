import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/constants/theme';
import { useLazyModule } from '@/hooks/useLazyModule';
import { themedStyles } from '@/hooks/useTheme';

import { loadTools } from '../load-tools';

/** A small tab at the top edge, where it covers nothing. */
export function PanelHandle() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.target, { top }]}
        testID="dev-panel"
      >
        <View style={styles.tab} />
      </Pressable>
      {isOpen && <OpenPanel onClose={() => setIsOpen(false)} />}
    </>
  );
}

function OpenPanel({ onClose }: { onClose: () => void }) {
  const tools = useLazyModule(loadTools);
  return tools ? <tools.PanelSheet onClose={onClose} /> : null;
}

const useStyles = themedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: 48,
    height: 24,
    alignSelf: 'center',
    alignItems: 'center',
  },
  tab: {
    width: 36,
    height: 6,
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
    backgroundColor: colors.warning,
  },
}));
