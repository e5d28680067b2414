import { useLifecycle } from '@/context/lifecycle-store';

/** The local date. It moves on at midnight and when the app comes back. */
export const useToday = () => useLifecycle((lifecycle) => lifecycle.today);
