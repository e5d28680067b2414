import type { Language } from '@/constants/languages';
import { premiumStore } from '@/context/premium-store';
import { flushSaves } from '@/context/storage/save-queue';
import { momentAt } from '@/rules/clock';

import { loadScenario } from '../scenario';
import { seedDatabases } from './databases';
import { seedMilestones, seedPurchaseItems } from './earnings';
import { seedProjects } from './projects';
import { createRandom } from './random';
import { sampleWorkingLife } from './working-life';

export type SampleSize = 'typical' | 'large';

export async function loadSample(size: SampleSize, language?: Language): Promise<void> {
  const isLarge = size === 'large';
  const today = momentAt(Date.now()).day;
  const random = createRandom(2027);
  await loadScenario({ ...sampleWorkingLife(today, isLarge ? 20 : 2, random), language });
  if (await premiumStore.load()) premiumStore.update(() => false);
  seedMilestones();
  seedPurchaseItems();
  await seedDatabases(isLarge, today, random);
  seedProjects(isLarge ? 100 : 10, today, random);
  await flushSaves();
}
