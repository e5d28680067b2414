import { LINK_PREFIX } from '@/constants/links';
import { MASK } from '@/constants/mask';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { type Moment, momentAt, timeOf } from '@/rules/clock';
import { daysBetween } from '@/rules/days';
import type { Ledger } from '@/rules/ledger';
import { liveFigures } from '@/rules/live';
import { getMilestoneStatus, MILESTONE_UNITS } from '@/rules/milestones';
import { getPaydayCountdown } from '@/rules/payday-countdown';
import type { MilestoneRecords } from '@/types/milestone';
import type { WidgetEntry, WidgetPanel } from '@/types/widget';

import { listEntryTimes } from './entry-times';

export type TimelineInput = {
  ledger: Ledger;
  milestones: MilestoneRecords;
  isMasked: boolean;
  format: Format;
};

// WidgetKit renders every entry in advance, within a small memory budget.
const MAX_ENTRY_COUNT = 150;

function buildEarningsPanel({ ledger, isMasked, format }: TimelineInput, now: Moment): WidgetPanel {
  const { t } = i18n;
  const { today, isLastNight, status, dayProgress } = liveFigures(ledger, now);
  return {
    eyebrow: t(isLastNight ? 'live.lastNight' : 'live.earnedToday'),
    figure: isMasked ? MASK : format.money(today, ledger.plan.currency),
    detail: `${t(`live.${status.kind}`)}\n${t('widgets.asOf', { time: format.time(timeOf(now.second / 60)) })}`,
    progress: dayProgress,
    url: `${LINK_PREFIX}live`,
  };
}

function buildPaydayPanel({ ledger, format }: TimelineInput, now: Moment): WidgetPanel {
  const { t } = i18n;
  const { isPayday, next, progress } = getPaydayCountdown(ledger.plan, now);
  const date = format.day(next.day, 'weekdayAndDate');
  return {
    eyebrow: t('tabs.payday'),
    figure: isPayday
      ? t('common.today')
      : t('payday.inDays', { count: daysBetween(now.day, next.day) }),
    detail: isPayday ? t('pay.nextPayday', { date }) : date,
    progress: isPayday ? 1 : progress,
    url: `${LINK_PREFIX}payday`,
  };
}

function buildMilestonePanel(
  { ledger, milestones, isMasked, format }: TimelineInput,
  timestamp: number,
): WidgetPanel {
  const { t } = i18n;
  const panel = { eyebrow: t('widgets.nextMilestone'), url: `${LINK_PREFIX}milestones` };
  if (isMasked) return { ...panel, figure: MASK, detail: t('common.hidden') };
  const { next } = getMilestoneStatus(ledger, milestones, timestamp);
  if (!next)
    return {
      ...panel,
      eyebrow: t('tabs.milestones'),
      figure: '',
      detail: t('milestones.allReached'),
      progress: 1,
    };
  return {
    ...panel,
    figure: format.wholeMoney(MILESTONE_UNITS[next.key], ledger.plan.currency),
    detail: t(`milestones.names.${next.key}`),
    progress: next.progress,
  };
}

export function buildMessageEntry(timestamp: number, message: 'setUp' | 'expired'): WidgetEntry {
  const panel = {
    eyebrow: i18n.t('common.appName'),
    figure: '',
    detail: i18n.t(`widgets.${message}`),
  };
  return {
    timestamp,
    small: [{ ...panel, url: `${LINK_PREFIX}live` }],
    medium: [{ ...panel, url: `${LINK_PREFIX}payday` }],
  };
}

/** Returns the entries from `startInstant` on. The last one asks the user to open the app. */
export function buildTimeline(input: TimelineInput, startInstant: number): WidgetEntry[] {
  const times = listEntryTimes(input.ledger, startInstant, MAX_ENTRY_COUNT);
  return times.map((timestamp, index) => {
    if (index === times.length - 1) return buildMessageEntry(timestamp, 'expired');
    const now = momentAt(timestamp);
    return {
      timestamp,
      small: [buildEarningsPanel(input, now)],
      medium: [buildPaydayPanel(input, now), buildMilestonePanel(input, timestamp)],
    };
  });
}
