import { useState } from 'react';

import type { Choice } from './ChipsField';
import { ListRow, type ListRowProps } from './ListRow';
import { MenuSheet } from './MenuSheet';

type SelectRowProps<Value> = Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'detail'> & {
  value: Value;
  choices: readonly Choice<NoInfer<Value>>[];
  onChange: (value: Value) => void;
};

/** Shows the current choice, and opens a menu of the others. */
export function SelectRow<Value>({
  icon,
  tone,
  title,
  detail,
  value,
  choices,
  onChange,
}: SelectRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const items = choices.map((choice) => ({
    title: choice.label,
    icon: choice.icon,
    isChosen: choice === chosen,
    onPress: () => onChange(choice.value),
  }));
  return (
    <>
      <ListRow
        icon={icon ?? chosen?.icon}
        tone={tone}
        title={title}
        detail={detail ?? chosen?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <MenuSheet title={title} items={items} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
