import { createWidget } from 'expo-widgets';

import type { WidgetEntry } from '@/types/widget';

import { WidgetLayout } from './WidgetLayout';

// The names must match those of the expo-widgets plugin in app.json.
const earningsWidget = createWidget('EarningsWidget', WidgetLayout);
const paydayWidget = createWidget('PaydayWidget', WidgetLayout);

export function publishTimeline(entries: readonly WidgetEntry[]): void {
  const selectSize = (size: 'small' | 'medium') =>
    entries.map((entry) => ({ date: new Date(entry.timestamp), props: { panels: entry[size] } }));
  earningsWidget.updateTimeline(selectSize('small'));
  paydayWidget.updateTimeline(selectSize('medium'));
}
