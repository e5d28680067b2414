import type { Services } from '@/api/services';

import { memoryNotifier } from './notifier';

export const standIns: Services = { notifier: memoryNotifier };
