import { createDatabase } from '@/context/database-actions';
import { getEntriesStore, getPageStore } from '@/context/database-stores';
import { buildProperty } from '@/context/database-templates';
import { addEntries, buildEntry } from '@/context/entry-actions';
import { newId } from '@/device/ids';
import { parseLines } from '@/rules/block-parsing';
import { addDays } from '@/rules/days';
import { createRange } from '@/rules/numbers';
import { hasOptions } from '@/rules/property-options';
import { isBlankValue } from '@/rules/property-values';
import type { EntryReference, Property, PropertyValue } from '@/types/database';
import type { Day } from '@/types/primitives';

import { SAMPLE_DATABASES } from './database-definitions';
import type { Random } from './random';

const LARGE_ENTRY_COUNT = 5000;
const LARGE_BLOCK_COUNT = 1000;

const PAGE_LINES = [
  '# Monthly review',
  'Spending was lower than last month, mostly thanks to cooking at home.',
  '## What worked',
  '- Planning meals on Sunday',
  '- Cycling to the office',
  '1. Collect the receipts',
  '2. Compare them with the statement',
  '- [x] Cancel the unused trial',
  '[] Move the rest to savings',
  '> Small amounts add up faster than you think.',
];

function generateValue(
  property: Property,
  samples: string[],
  today: Day,
  random: Random,
): PropertyValue {
  const pickOptionId = () => random.oneOf(property.options).id;
  switch (property.type) {
    case 'number': {
      const [min = 0, max = 0] = samples.map(Number);
      return Number.isInteger(min)
        ? random.between(min, max)
        : random.between(Math.round(min * 100), max * 100) / 100;
    }
    case 'date':
      return addDays(today, -random.between(0, 720));
    case 'status':
      return pickOptionId();
    case 'tags':
      return [...new Set(createRange(1, random.between(1, 2)).map(pickOptionId))];
    case 'checkbox':
      return random.between(0, 2) === 0;
    case 'url':
      return `https://example.com/${random.between(1000, 9999)}`;
    case 'text':
      return random.oneOf(samples);
  }
}

async function seedPage(reference: EntryReference, blockCount: number): Promise<void> {
  const lines = createRange(0, blockCount - 1).map(
    (index) => PAGE_LINES[index % PAGE_LINES.length] ?? '',
  );
  const pageStore = getPageStore(reference);
  await pageStore.load();
  pageStore.update(() => parseLines(lines, 'text').map((block) => ({ ...block, id: newId() })));
}

export async function seedDatabases(isLarge: boolean, today: Day, random: Random): Promise<void> {
  for (const [index, sample] of SAMPLE_DATABASES.entries()) {
    const isOversized = isLarge && index === 0;
    const columns = sample.properties.map(([name, type, samples = '']) => ({
      property: buildProperty(name, type, hasOptions(type) ? samples : ''),
      samples: samples.split(', '),
    }));
    const entries = createRange(1, isOversized ? LARGE_ENTRY_COUNT : sample.entryCount).map(
      (number) => {
        const title = sample.titleParts.map(random.oneOf).join(' ');
        const values = columns.map(
          ({ property, samples }) =>
            [property.id, generateValue(property, samples, today, random)] as const,
        );
        // Receipt numbers make the titles distinct, which is the expensive case for sorting.
        return buildEntry(
          isOversized ? `${title} #${number}` : title,
          Object.fromEntries(values.filter(([, value]) => !isBlankValue(value))),
        );
      },
    );

    const databaseId = createDatabase({
      name: sample.name,
      icon: sample.icon,
      properties: columns.map(({ property }) => property),
    });
    await getEntriesStore(databaseId).load();
    addEntries(databaseId, entries);
    if (index === 0 && entries[0])
      await seedPage(
        { databaseId, entryId: entries[0].id },
        isOversized ? LARGE_BLOCK_COUNT : PAGE_LINES.length,
      );
  }
}
