import * as v from 'valibot';

import { BYTES_PER_MEGABYTE, LIMITS } from '@/constants/limits';
import { createTimeSlicer } from '@/device/time-slicer';
import { sum } from '@/rules/numbers';
import { ProblemError } from '@/rules/problem-error';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, BackupSchema } from '@/types/backup';
import { DATABASE_KIND, ENTRY_SHARD_KIND } from '@/types/database';
import type { DocumentKind, NamedDocument } from '@/types/document';
import { IdSchema } from '@/types/primitives';
import { PROFILE_KIND } from '@/types/profile';
import { PROJECT_KIND } from '@/types/project';
import { RECORD_KINDS } from '@/types/record-kinds';

import { decodeDocument, UnreadableDocument } from './document';

/** A backup whose documents have all been migrated and validated. */
export type ValidatedBackup = Pick<Backup, 'createdAt' | 'images'> & { documents: NamedDocument[] };

const BackupHeaderSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

export function assertBackupSize(byteCount: number): void {
  if (byteCount > LIMITS.backupMegabytes * BYTES_PER_MEGABYTE)
    throw new ProblemError('backup.problems.tooLarge');
}

/** Throws `UnreadableDocument` unless `text` is a valid document for `name`. */
function decodeNamedDocument(name: string, text: string): NamedDocument {
  const [kindName, ...ids] = name.split(':');
  const match = RECORD_KINDS.find(
    ({ kind, idCount }) => kind.name === kindName && idCount === ids.length,
  );
  if (!match || !v.is(v.array(IdSchema), ids)) throw new UnreadableDocument('damaged');
  return { kind: match.kind, name, data: decodeDocument(match.kind, text) };
}

/** Omits unreadable documents, which would make a restore reject the whole backup. */
export async function buildBackup(
  texts: ReadonlyMap<string, string>,
  fields: Pick<Backup, 'createdAt' | 'installId' | 'images'>,
): Promise<{ backup: Backup; omittedCount: number }> {
  const imageBytes = sum(Object.values(fields.images).map((base64) => (base64.length * 3) / 4));
  assertBackupSize(imageBytes + sum([...texts.values()].map((text) => text.length)));

  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...fields,
    documents: {},
  };
  const yieldToEventLoop = createTimeSlicer();
  let omittedCount = 0;
  for (const [name, text] of texts) {
    await yieldToEventLoop();
    try {
      decodeNamedDocument(name, text);
      backup.documents[name] = JSON.parse(text);
    } catch {
      omittedCount++;
    }
  }
  return { backup, omittedCount };
}

/** Validates the container only. Use `validateBackup` for the documents. */
export function parseBackup(json: string): Backup {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new ProblemError('backup.problems.damaged');
  }
  if (!v.is(BackupHeaderSchema, value)) throw new ProblemError('backup.problems.foreign');
  if (value.version > BACKUP_VERSION) throw new ProblemError('backup.problems.newer');
  const result = v.safeParse(BackupSchema, value);
  if (!result.success) throw new ProblemError('backup.problems.damaged');
  return result.output;
}

export async function validateBackup({
  createdAt,
  images,
  documents,
}: Backup): Promise<ValidatedBackup> {
  const validated: ValidatedBackup = { createdAt, images, documents: [] };
  const yieldToEventLoop = createTimeSlicer();
  for (const [name, envelope] of Object.entries(documents)) {
    await yieldToEventLoop();
    try {
      validated.documents.push(decodeNamedDocument(name, JSON.stringify(envelope)));
    } catch (error) {
      const isNewer = error instanceof UnreadableDocument && error.reason === 'newer';
      throw new ProblemError(isNewer ? 'backup.problems.newer' : 'backup.problems.damaged');
    }
  }
  return validated;
}

export function countBackupContents({ documents, images }: ValidatedBackup) {
  const listData = (kind: DocumentKind) =>
    documents.filter((document) => document.kind === kind).map(({ data }) => data);
  return {
    profiles: listData(PROFILE_KIND).length,
    databases: listData(DATABASE_KIND).length,
    entries: listData(ENTRY_SHARD_KIND).flat().length,
    projects: listData(PROJECT_KIND).length,
    images: Object.keys(images).length,
  };
}
