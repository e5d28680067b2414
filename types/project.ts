import * as v from 'valibot';

import { DaySchema, IdSchema, InstantSchema, LongTextSchema, NameSchema } from './primitives';

const TaskSchema = v.object({
  id: IdSchema,
  title: NameSchema,
  done: v.boolean(),
  dueDate: v.optional(DaySchema),
});
export type Task = v.InferOutput<typeof TaskSchema>;

const ProjectSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  description: LongTextSchema,
  dueDate: v.optional(DaySchema),
  linkedDatabaseIds: v.array(IdSchema),
  createdAt: InstantSchema,
  tasks: v.array(TaskSchema),
});
export type Project = v.InferOutput<typeof ProjectSchema>;

const DueDateInputSchema = v.pipe(
  v.string(),
  v.transform((text) => text || undefined),
  v.optional(DaySchema),
);

export const TaskFormSchema = v.object({ title: NameSchema, dueDate: DueDateInputSchema });
export const ProjectFormSchema = v.object({
  name: NameSchema,
  description: LongTextSchema,
  dueDate: DueDateInputSchema,
});

export const PROJECT_KIND = { name: 'project', schema: ProjectSchema };
