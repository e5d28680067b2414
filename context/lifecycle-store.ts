import { create } from 'zustand';

import { momentAt } from '@/rules/clock';

export const useLifecycle = create(() => ({
  /** Whether the app is in the foreground. */
  isActive: true,
  today: momentAt(Date.now()).day,
}));
