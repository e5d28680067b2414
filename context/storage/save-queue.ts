import { create } from 'zustand';

import { encodeDocument } from '@/formats/document';
import type { DocumentKind } from '@/types/document';

import { createTaskQueue } from '../task-queue';
import { writeText } from './disk';
import { keyPrefix } from './generation';

const TYPING_DELAY = 400;
const RETRY_DELAY = 5000;

export type SaveOptions = {
  /** Gathers keystrokes for a moment instead of writing each one. */
  isTyping?: boolean;
};

export const useSaveStatus = create(() => ({
  hasFailed: false,
  /** Rises with each change to the user's records. */
  revision: 0,
}));

/** Documents waiting to be written. Data that is undefined removes one. */
const pending = new Map<string, { kind: DocumentKind; data: unknown }>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Serializes storage writes and the reads that must be consistent with them. */
export const enqueueStorageTask = createTaskQueue();

async function writePending(): Promise<boolean> {
  clearTimeout(timer);
  timer = undefined;
  let hasFailed = false;
  // One failure stops no other write: a removal may be what makes room for it.
  for (const [name, change] of [...pending]) {
    try {
      const { kind, data } = change;
      await writeText(
        (await keyPrefix(kind)) + name,
        data === undefined ? undefined : encodeDocument(kind, data),
      );
      if (pending.get(name) === change) pending.delete(name);
    } catch {
      hasFailed = true;
    }
  }
  if (hasFailed) timer ??= setTimeout(flushSaves, RETRY_DELAY);
  useSaveStatus.setState({ hasFailed });
  return !hasFailed;
}

/** Writes all that is waiting, and tells whether all of it is now stored. */
export function flushSaves(): Promise<boolean> {
  return enqueueStorageTask(writePending);
}

export function queueSave(
  kind: DocumentKind,
  name: string,
  data: unknown,
  { isTyping }: SaveOptions = {},
): void {
  pending.set(name, { kind, data });
  if (!kind.isDeviceOnly) useSaveStatus.setState(({ revision }) => ({ revision: revision + 1 }));
  if (isTyping) timer ??= setTimeout(flushSaves, TYPING_DELAY);
  else flushSoon();
}

let isFlushQueued = false;

function flushSoon(): void {
  if (isFlushQueued) return;
  isFlushQueued = true;
  void enqueueStorageTask(() => {
    isFlushQueued = false;
    return writePending();
  });
}

/** Forgets waiting writes, once the data that they belong to is gone. */
export function dropPending(matches: (kind: DocumentKind, name: string) => boolean): void {
  for (const [name, { kind }] of pending) if (matches(kind, name)) pending.delete(name);
  if (pending.size > 0) return;
  clearTimeout(timer);
  timer = undefined;
  useSaveStatus.setState({ hasFailed: false });
}
