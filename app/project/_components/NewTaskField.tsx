import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { QuickAddField } from '@/components/ui/QuickAddField';
import { LIMITS } from '@/constants/limits';
import { saveTask } from '@/context/projects-store';
import { newId } from '@/device/ids';
import { describeProblem } from '@/i18n/problems';
import { isNameTooLong, NameSchema } from '@/types/primitives';
import type { Project } from '@/types/project';

type NewTaskFieldProps = { project: Project };

export function NewTaskField({ project }: NewTaskFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ text: string; problem?: string }>({ text: '' });

  /** Saves the typed task. Returns the translation key of the problem if it cannot. */
  function saveDraft(): string | undefined {
    if (project.tasks.length >= LIMITS.tasks) return 'projects.problems.tooManyTasks';
    const title = v.safeParse(NameSchema, draft.text);
    if (!title.success) return title.issues[0].message;
    saveTask(project.id, { id: newId(), title: title.output, done: false });
    return undefined;
  }

  function handleSubmit() {
    const problem = saveDraft();
    setDraft({ text: problem ? draft.text : '', problem });
  }

  // Leaving the screen keeps a task that was typed but not submitted.
  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => () => void saveLatestDraft(), []);

  return (
    <QuickAddField
      label={t('projects.newTask')}
      value={draft.text}
      error={draft.problem && describeProblem(draft.problem)}
      onChange={(text) =>
        setDraft({ text, problem: isNameTooLong(text) ? 'problems.nameLong' : undefined })
      }
      onSubmit={handleSubmit}
    />
  );
}
