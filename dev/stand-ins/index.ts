import type { Services } from '@/api/services';

export const standIns: Services = {};
