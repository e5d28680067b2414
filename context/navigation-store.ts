import { create } from 'zustand';

/** A path requested from outside the navigator. It stays pending until the navigator is ready. */
export const usePendingPath = create<string | undefined>(() => undefined);

export function requestNavigation(path: string): void {
  usePendingPath.setState(path, true);
}
