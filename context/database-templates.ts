import { newId } from '@/device/ids';
import { i18n } from '@/i18n';
import { addOptions, splitOptionNames } from '@/rules/property-options';
import type { Property, PropertyType } from '@/types/database';

import type { NewDatabase } from './database-actions';

export const DEFAULT_DATABASE_ICON = '🗂️';

/** `optionNames` is a comma-separated list. */
export function buildProperty(name: string, type: PropertyType, optionNames = ''): Property {
  return {
    id: newId(),
    name,
    type,
    options: addOptions([], splitOptionNames(optionNames, 'tags'), newId).value ?? [],
  };
}

/** Returns the templates in the current language, with new property ids. */
export function buildTemplates(): NewDatabase[] {
  const { t } = i18n;
  return [
    {
      name: t('templates.expenses'),
      icon: '🧾',
      properties: [
        buildProperty(t('templates.amount'), 'number'),
        buildProperty(t('common.date'), 'date'),
        buildProperty(t('templates.category'), 'tags', t('templates.categories')),
        buildProperty(t('templates.paid'), 'checkbox'),
      ],
    },
    {
      name: t('templates.subscriptions'),
      icon: '🔁',
      properties: [
        buildProperty(t('templates.monthlyCost'), 'number'),
        buildProperty(t('databases.types.status'), 'status', t('templates.subscriptionStatuses')),
        buildProperty(t('templates.renewal'), 'date'),
        buildProperty(t('templates.website'), 'url'),
      ],
    },
    {
      name: t('templates.readingList'),
      icon: '📚',
      properties: [
        buildProperty(t('databases.types.status'), 'status', t('templates.readingStatuses')),
        buildProperty(t('templates.author'), 'text'),
        buildProperty(t('templates.rating'), 'number'),
      ],
    },
  ];
}
