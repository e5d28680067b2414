import { PAGE_KIND } from './block';
import { DAYS_OFF_KIND, MANUAL_MINUTES_KIND } from './calendar';
import { DATABASE_KIND, ENTRY_SHARD_KIND } from './database';
import type { DocumentKind } from './document';
import { MILESTONES_KIND } from './milestone';
import { PROFILE_KIND } from './profile';
import { PROJECT_KIND } from './project';
import { PURCHASE_ITEMS_KIND } from './purchase-item';
import { SETTINGS_KIND } from './settings';

/** Every kind that a backup holds, with the number of id segments in its documents' names. */
export const RECORD_KINDS: readonly { kind: DocumentKind; idCount: number }[] = [
  { kind: SETTINGS_KIND, idCount: 0 },
  { kind: PROFILE_KIND, idCount: 0 },
  { kind: DAYS_OFF_KIND, idCount: 0 },
  { kind: MANUAL_MINUTES_KIND, idCount: 0 },
  { kind: MILESTONES_KIND, idCount: 0 },
  { kind: PURCHASE_ITEMS_KIND, idCount: 0 },
  { kind: DATABASE_KIND, idCount: 1 },
  { kind: ENTRY_SHARD_KIND, idCount: 2 },
  { kind: PAGE_KIND, idCount: 2 },
  { kind: PROJECT_KIND, idCount: 1 },
];
