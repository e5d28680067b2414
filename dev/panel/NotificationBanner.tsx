import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SHADOW, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { dismissNotification, tapNotification, useNotifierState } from '../stand-ins/notifier';

/** Displays the last delivered notification, as the operating system would. */
export function NotificationBanner() {
  const notification = useNotifierState((state) => state.delivered);
  const { top } = useSafeAreaInsets();
  const { surface } = useTheme();
  if (!notification) return null;
  return (
    <ListRow
      icon="notifications-active"
      title={notification.title}
      detail={notification.body}
      accessory={
        <IconButton icon="close" label="Dismiss notification" onPress={dismissNotification} />
      }
      onPress={() => tapNotification(notification.id)}
      style={[styles.banner, { top: top + SPACE.xxl, backgroundColor: surface }]}
      testID="dev-notification"
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, boxShadow: SHADOW.floating },
});
