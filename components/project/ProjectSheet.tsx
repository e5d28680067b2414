import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createProject, updateProject } from '@/context/projects-store';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { type Project, ProjectFormSchema } from '@/types/project';

import { DateTimeField } from '../ui/DateTimeField';
import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

type ProjectSheetProps = {
  /** The project to edit. Without one, the sheet creates a project and then opens it. */
  project?: Project;
  onDelete?: () => void;
  onClose: () => void;
};

export function ProjectSheet({ project, onDelete, onClose }: ProjectSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [createdId, setCreatedId] = useState<string>();
  const form = useDraft({
    initial: {
      name: project?.name ?? '',
      description: project?.description ?? '',
      dueDate: project?.dueDate ?? '',
    },
    schema: ProjectFormSchema,
    onSave: (fields) =>
      project ? updateProject(project.id, () => fields) : setCreatedId(createProject(fields)),
  });

  function handleClose() {
    onClose();
    if (createdId) navigate('project', { projectId: createdId });
  }

  return (
    <FormSheet
      form={form}
      title={t(project ? 'projects.edit' : 'projects.create')}
      onDelete={onDelete}
      onClose={handleClose}
    >
      <form.Field name="name">
        {(field) => (
          <TextField label={t('common.name')} autoFocus={!project} {...fieldProps(field)} />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField label={t('projects.description')} multiline {...fieldProps(field)} />
        )}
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
