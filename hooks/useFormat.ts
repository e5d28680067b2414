import { useLocale } from '@/context/locale-store';

export const useFormat = () => useLocale((locale) => locale.format);
