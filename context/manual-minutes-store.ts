import { MANUAL_MINUTES_KIND } from '@/types/calendar';

import { savedDocument } from './storage/saved-store';

export const manualMinutesStore = savedDocument(MANUAL_MINUTES_KIND, {});
