import { useIsFocused } from '@react-navigation/native';

import { useLifecycle } from '@/context/lifecycle-store';

/** Whether the user can see this screen. Timers and looping animations run only then. */
export function useIsOnScreen(): boolean {
  const isActive = useLifecycle((lifecycle) => lifecycle.isActive);
  return useIsFocused() && isActive;
}
