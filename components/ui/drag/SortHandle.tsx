import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DragHandle } from './DragHandle';
import { useSortContext } from './SortContext';

type SortHandleProps = { id: string; name: string };

/** The handle of the `SortableList` row `id`. Dragging reorders it, and pressing opens its menu. */
export const SortHandle = memo(function SortHandle({ id, name }: SortHandleProps) {
  const { t } = useTranslation();
  const { controller, openMenu } = useSortContext();
  const callbacks = useMemo(() => controller.createDragCallbacks(id), [controller, id]);
  return (
    <DragHandle
      label={t('common.moveOrEdit', { name })}
      callbacks={callbacks}
      onPress={() => openMenu(id)}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        controller.moveRow(id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
    />
  );
});
