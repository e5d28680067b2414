import { useTranslation } from 'react-i18next';

import { WeekFields } from '@/components/pay/WeekFields';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { setSchedules } from '@/context/profile-store';
import { showProblem, showUndoToast } from '@/context/prompt-store';
import { useMinuteClock } from '@/hooks/useClock';
import { type Draft, fieldProps, useDraft } from '@/hooks/useDraft';
import { useLedger } from '@/hooks/useLedger';
import { inForceOn, withoutTerms } from '@/rules/history';
import {
  createScheduleChangeSchema,
  getEarliestChangeDay,
  hasBoundaryOverlap,
} from '@/rules/schedule-change';
import { weekValues, type WeekValues } from '@/rules/week-form';
import type { WorkSchedule } from '@/types/profile';

type WeekSheetProps = { schedule: WorkSchedule; onClose: () => void };

/** Replaces `schedule` if it has not started yet. Otherwise adds a successor to it. */
export function WeekSheet({ schedule, onClose }: WeekSheetProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const now = useMinuteClock();
  const { schedules } = ledger.plan;
  const earliestDay = getEarliestChangeDay(ledger, now);
  const isUpcoming = schedule.from > inForceOn(schedules, now.day).from;
  const retainedSchedules = isUpcoming ? withoutTerms(schedules, schedule.from) : schedules;

  const form = useDraft({
    initial: { ...weekValues(schedule.shifts), from: isUpcoming ? schedule.from : earliestDay },
    schema: createScheduleChangeSchema(retainedSchedules, earliestDay),
    onSave: setSchedules,
  });

  function deleteSchedule() {
    if (hasBoundaryOverlap(retainedSchedules)) return showProblem('schedule.problems.overlap');
    setSchedules(retainedSchedules);
    showUndoToast(t('schedule.week'), () => setSchedules(schedules));
  }

  return (
    <FormSheet
      form={form}
      title={t('schedule.week')}
      onDelete={isUpcoming ? deleteSchedule : undefined}
      onClose={onClose}
    >
      {/* The form type is invariant in its values, of which WeekFields uses a subset. */}
      <WeekFields form={form as unknown as Draft<WeekValues>} />
      <form.Field name="from">
        {(field) => (
          <DateTimeField
            mode="date"
            label={t('salary.from')}
            hint={t('schedule.changeHint')}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
