import type * as v from 'valibot';

/** One sort of stored record. A document's name is its kind's, or that and a colon and an id. */
export type DocumentKind<Data = unknown> = {
  name: string;
  schema: v.GenericSchema<unknown, Data>;
  /** Steps from each older version to the next, oldest first. The version is their count plus 1. */
  migrations?: readonly ((data: unknown) => unknown)[];
  /** Belongs to this install: backups leave it out, and restoring and erasing leave it alone. */
  isDeviceOnly?: boolean;
};

/** Documents' data by their names. */
export type Documents = ReadonlyMap<string, unknown>;

export type NamedDocument = { kind: DocumentKind; name: string; data: unknown };
