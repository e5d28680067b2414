import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceRowProps = Omit<ListRowProps, 'role' | 'trailing'> & {
  isChosen: boolean;
  role?: 'radio' | 'checkbox';
};

const MARKS = {
  radio: ['radio-button-unchecked', 'check-circle'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

export function ChoiceRow({ isChosen, role = 'radio', ...row }: ChoiceRowProps) {
  const mark = (
    <Icon name={MARKS[role][isChosen ? 1 : 0]} color={isChosen ? 'link' : 'fieldBorder'} />
  );
  return <ListRow role={role} aria-checked={isChosen} trailing={mark} {...row} />;
}
