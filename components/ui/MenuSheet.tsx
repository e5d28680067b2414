import { useOverlay } from '@/hooks/useOverlay';

import { ChoiceRow } from './ChoiceRow';
import { Group } from './Group';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = Pick<
  ListRowProps,
  'icon' | 'emoji' | 'tone' | 'title' | 'detail' | 'disabled'
> & {
  /** Runs once the sheet is gone, so it may open another. */
  onPress: () => void;
  isDestructive?: boolean;
  /** Given on every item of a menu that picks one of them. */
  isChosen?: boolean;
};

type MenuSheetProps = { title: string; items: readonly MenuItem[]; onClose: () => void };

const DESTRUCTIVE = { tone: 'danger', titleColor: 'danger' } as const;

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  const sheet = useOverlay(onClose);
  return (
    <Sheet overlay={sheet} title={title}>
      <Group>
        {items.map(({ onPress, isDestructive, isChosen, ...item }, index) => {
          const row = {
            ...item,
            ...(isDestructive && DESTRUCTIVE),
            onPress: () => sheet.close(onPress),
          };
          return isChosen === undefined ? (
            <ListRow key={index} trailing={null} {...row} />
          ) : (
            <ChoiceRow key={index} isChosen={isChosen} {...row} />
          );
        })}
      </Group>
    </Sheet>
  );
}
