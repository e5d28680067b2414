import { create } from 'zustand';

import type { WidgetEntry } from '@/types/widget';

/** The timeline that was last published to the widgets. */
export const useWidgetTimeline = create<readonly WidgetEntry[]>(() => []);
