import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/components/Amount';
import { Banner } from '@/components/ui/Banner';
import { FormSheet } from '@/components/ui/FormSheet';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { daysOffStore } from '@/context/days-off-store';
import { setManualMinutes } from '@/context/manual-minutes-store';
import { useSaved } from '@/context/storage/saved-store';
import { useMinuteClock } from '@/hooks/useClock';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { useLedger } from '@/hooks/useLedger';
import { formatShiftHours } from '@/i18n/format';
import { findDayOffName, ManualTimeFormSchema } from '@/rules/days-off';
import { round, times } from '@/rules/fraction';
import { formatHoursAndMinutes, readDuration } from '@/rules/typed-duration';
import type { Day } from '@/types/primitives';

import { DAY_MARKERS } from './day-markers';

type DaySheetProps = { day: Day; onClose: () => void };

export function DaySheet({ day, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const now = useMinuteClock();
  const daysOff = useSaved(daysOffStore);
  const { kind, shift, minutes, isManual, rate } = ledger.day(day);
  const isTracked = day >= ledger.plan.trackingStart;
  const isPlanned = isTracked && day > now.day;
  const seconds = isPlanned ? minutes * 60 : ledger.secondsWorked(day, now);
  const logLabel = t(isManual ? 'schedule.manualLog' : 'schedule.automaticLog');

  const form = useDraft({
    initial: { duration: isManual ? formatHoursAndMinutes(minutes) : '' },
    schema: ManualTimeFormSchema,
    onSave: (log) => setManualMinutes(day, log.minutes),
  });

  function describeInput(duration: string): string {
    const { value } = readDuration(duration, 'hours');
    return value === undefined
      ? t('schedule.manualHint')
      : t('common.readAs', { amount: format.duration(value) });
  }

  return (
    <FormSheet
      form={form}
      title={format.day(day, 'weekdayAndMonth')}
      deleteLabel={t('schedule.clearManual')}
      onDelete={isManual ? () => setManualMinutes(day, undefined) : undefined}
      onClose={onClose}
    >
      <View style={layout.row}>
        <Pill label={t(`schedule.dayTypes.${kind}`)} {...DAY_MARKERS[kind]} />
        <Text variant="small" color="muted" style={layout.fill}>
          {shift ? formatShiftHours(shift, format) : findDayOffName(daysOff, day)}
        </Text>
      </View>
      <SplitRow
        figures={[
          {
            label: isPlanned ? t('schedule.plannedLog') : logLabel,
            value: format.duration(Math.floor(seconds / 60)),
          },
          {
            label: t('schedule.dayPay'),
            value: (
              <Amount
                minor={round(times(rate, seconds))}
                color="positive"
                centered
                testID="day-pay"
              />
            ),
          },
        ]}
      />
      {!isTracked && (
        <Banner
          message={t('live.reason.notStarted', { date: format.day(ledger.plan.trackingStart) })}
        />
      )}
      <form.Field name="duration">
        {(field) => (
          <TextField
            label={t('schedule.manualTime')}
            hint={describeInput(field.state.value)}
            placeholder={formatHoursAndMinutes(shift?.paidMinutes ?? 0)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
