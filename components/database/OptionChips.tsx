import { View } from 'react-native';

import type { PropertyOption } from '@/types/database';

import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';

type OptionChipsProps = {
  options: readonly PropertyOption[];
  selectedIds: readonly string[];
  onToggle: (optionId: string) => void;
};

export function OptionChips({ options, selectedIds, onToggle }: OptionChipsProps) {
  return (
    <View style={layout.wrap}>
      {options.map(({ id, name, tone }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          tone={tone}
          isChosen={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </View>
  );
}
