import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/rules/text';

import { useNotifierState } from '../stand-ins/notifier';

export function ScheduledReminders() {
  const scheduled = useNotifierState((state) => state.scheduled);
  return (
    <Group title={`Scheduled reminders: ${scheduled.length}`}>
      {scheduled.map(({ id, date, title, body }) => (
        <ListRow
          key={id}
          title={title}
          detail={joinDetails(date.toLocaleString(), body)}
          testID="dev-reminder"
        />
      ))}
    </Group>
  );
}
