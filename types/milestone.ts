import * as v from 'valibot';

import { DaySchema, InstantSchema } from './primitives';

export const MILESTONE_KEYS = ['m1', 'm2', 'm3', 'm4', 'm5', 'm6', 'm7'] as const;
export type MilestoneKey = (typeof MILESTONE_KEYS)[number];

const MilestoneRecordSchema = v.object({
  /** The workday of the crossing. For a night shift, this is the date on which it starts. */
  day: DaySchema,
  reachedAt: InstantSchema,
});
export type MilestoneRecord = v.InferOutput<typeof MilestoneRecordSchema>;

const MilestoneRecordsSchema = v.record(v.picklist(MILESTONE_KEYS), MilestoneRecordSchema);
export type MilestoneRecords = v.InferOutput<typeof MilestoneRecordsSchema>;

export const MILESTONES_KIND = { name: 'milestones', schema: MilestoneRecordsSchema };
