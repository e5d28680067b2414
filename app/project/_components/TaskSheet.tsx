import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { saveTask } from '@/context/projects-store';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { type Task, TaskFormSchema } from '@/types/project';

type TaskSheetProps = { projectId: string; task: Task; onDelete: () => void; onClose: () => void };

export function TaskSheet({ projectId, task, onDelete, onClose }: TaskSheetProps) {
  const { t } = useTranslation();
  const form = useDraft({
    initial: { title: task.title, dueDate: task.dueDate ?? '' },
    schema: TaskFormSchema,
    onSave: (fields) => saveTask(projectId, { ...task, ...fields }),
  });
  return (
    <FormSheet form={form} title={t('projects.editTask')} onDelete={onDelete} onClose={onClose}>
      <form.Field name="title">
        {(field) => <TextField label={t('databases.title')} {...fieldProps(field)} />}
      </form.Field>
      <form.Field name="dueDate">
        {(field) => (
          <DateTimeField
            mode="date"
            isOptional
            label={t('projects.dueDate')}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
