import * as v from 'valibot';

import type { DocumentKind } from '@/types/document';

export class UnreadableDocument extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    options?: ErrorOptions,
  ) {
    super(`The document is ${reason}`, options);
  }
}

const EnvelopeSchema = v.object({
  v: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

const versionOf = (kind: DocumentKind) => (kind.migrations?.length ?? 0) + 1;

/** Throws on data that could not be read back, so that it never replaces data that can. */
export function encodeDocument(kind: DocumentKind, data: unknown): string {
  return JSON.stringify({ v: versionOf(kind), data: v.parse(kind.schema, data) });
}

export function decodeDocument<Data>(kind: DocumentKind<Data>, text: string): Data {
  try {
    const { v: version, data } = v.parse(EnvelopeSchema, JSON.parse(text));
    if (version <= versionOf(kind)) {
      const steps = kind.migrations?.slice(version - 1) ?? [];
      return v.parse(
        kind.schema,
        steps.reduce((older, migrate) => migrate(older), data),
      );
    }
  } catch (cause) {
    throw new UnreadableDocument('damaged', { cause });
  }
  throw new UnreadableDocument('newer');
}
