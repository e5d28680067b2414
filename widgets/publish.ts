import { requireOptionalNativeModule } from 'expo';

import type { WidgetEntry } from '@/types/widget';

// Implemented in modules/paytide-widgets for Android. A browser has no widgets.
const androidWidgets = requireOptionalNativeModule<{ setTimeline(json: string): void }>(
  'PaytideWidgets',
);

export function publishTimeline(entries: readonly WidgetEntry[]): void {
  androidWidgets?.setTimeline(JSON.stringify(entries));
}
