import type { TFunction } from 'i18next';

import { PROPERTY_TYPES, type PropertyType } from '@/types/database';

import type { Choice } from '../ui/ChipsField';
import type { IconName } from '../ui/Icon';

export const PROPERTY_ICONS: Record<PropertyType, IconName> = {
  text: 'notes',
  number: 'tag',
  date: 'calendar-today',
  status: 'flag',
  tags: 'label-outline',
  checkbox: 'check-box',
  url: 'link',
};

export function listTypeChoices(t: TFunction): Choice<PropertyType>[] {
  return PROPERTY_TYPES.map((value) => ({
    value,
    label: t(`databases.types.${value}`),
    icon: PROPERTY_ICONS[value],
  }));
}
