import { DAYS_OFF_KIND } from '@/types/calendar';

import { savedDocument } from './storage/saved-store';

export const daysOffStore = savedDocument(DAYS_OFF_KIND, { holidays: [], vacations: [] });
