import * as v from 'valibot';

import { ImageFileNameSchema } from './block';
import { IdSchema, InstantSchema } from './primitives';

export const BACKUP_FORMAT = 'paytide-backup';
export const BACKUP_VERSION = 1;

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: InstantSchema,
  /** Identifies the installation that created the backup. */
  installId: v.string(),
  /** The stored `{ v, data }` envelopes by document name. */
  documents: v.record(v.string(), v.unknown()),
  /** Base64 JPEG data by file name. */
  images: v.record(ImageFileNameSchema, v.string()),
});
export type Backup = v.InferOutput<typeof BackupSchema>;

const BackupStatusSchema = v.object({
  installId: v.optional(IdSchema),
  /** `createdAt` of the restored backup, which this installation may overwrite. */
  restoredCreatedAt: v.optional(InstantSchema),
  lastBackupAt: v.optional(InstantSchema),
  /** Why the last attempt failed. */
  failure: v.optional(
    v.picklist(['offline', 'unreachable', 'refused', 'conflict', 'unreadable', 'localError']),
  ),
  /** Whether any record changed since the last successful backup. */
  hasChanges: v.boolean(),
});
export type BackupStatus = v.InferOutput<typeof BackupStatusSchema>;
export type BackupFailure = NonNullable<BackupStatus['failure']>;

export const BACKUP_STATUS_KIND = {
  name: 'backup-status',
  schema: BackupStatusSchema,
  isDeviceOnly: true,
};
