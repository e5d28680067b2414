import { i18n } from '@/i18n';

import type { MenuItem } from './MenuSheet';

export function createEditItem(onPress: () => void): MenuItem {
  return { icon: 'edit', title: i18n.t('common.edit'), onPress };
}

export function createDeleteItem(onPress: () => void): MenuItem {
  return { icon: 'delete-outline', title: i18n.t('common.delete'), isDestructive: true, onPress };
}

/** Returns Move up and Move down for the row at `index` among `rowCount` rows. */
export function createMoveItems(
  index: number,
  rowCount: number,
  onMove: (step: -1 | 1) => void,
): MenuItem[] {
  return [
    {
      icon: 'arrow-upward',
      title: i18n.t('common.moveUp'),
      disabled: index === 0,
      onPress: () => onMove(-1),
    },
    {
      icon: 'arrow-downward',
      title: i18n.t('common.moveDown'),
      disabled: index === rowCount - 1,
      onPress: () => onMove(1),
    },
  ];
}
