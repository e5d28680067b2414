import type { ParseKeys } from 'i18next';

import { FAQ_GROUPS, type FaqGroup, type FaqId } from '@/constants/help-topics';
import type { Language } from '@/constants/languages';
import { LIMITS } from '@/constants/limits';
import { entriesOf } from '@/rules/lists';

import type { Format } from '../format';
import { i18n } from '..';

type HelpCatalog = { faq: Record<FaqId, { question: string; answer: string }>; tips: string[] };

export type HelpEntry = {
  id: string;
  group: FaqGroup | 'tips';
  title: string;
  body: string;
  path: string;
};

const CATALOG_LOADERS: Record<Language, () => Promise<{ default: HelpCatalog }>> = {
  en: () => import('./en.json'),
  de: () => import('./de.json'),
  it: () => import('./it.json'),
  es: () => import('./es.json'),
};

export const getHelpLoader = (language: Language) => CATALOG_LOADERS[language];

/** Replaces `[key]` with the app's own label and `{{name}}` with a limit, so neither goes stale. */
function resolveReferences(text: string, format: Format): string {
  return text
    .replace(/\[(\w+(?:\.\w+)+)\]/g, (_, key: ParseKeys) =>
      i18n.t('help.quoted', { label: i18n.t(key) }),
    )
    .replace(/\{\{(\w+)\}\}/g, (_, name: keyof typeof LIMITS) => format.number(LIMITS[name]));
}

/** Returns the FAQ entries in group order, followed by the tips, which have no title. */
export function listHelpEntries({ faq, tips }: HelpCatalog, format: Format): HelpEntry[] {
  const faqEntries = entriesOf<FaqGroup, Partial<Record<FaqId, string>>>(FAQ_GROUPS).flatMap(
    ([group, paths]) =>
      entriesOf(paths).map(([id, path]) => ({
        id,
        group,
        path,
        title: resolveReferences(faq[id].question, format),
        body: resolveReferences(faq[id].answer, format),
      })),
  );
  const tipEntries = tips.map((tip, index): HelpEntry => ({
    id: `tip${index}`,
    group: 'tips',
    path: '',
    title: '',
    body: resolveReferences(tip, format),
  }));
  return [...faqEntries, ...tipEntries];
}
