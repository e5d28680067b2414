import { useTranslation } from 'react-i18next';

import type { InputProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type QuickAddFieldProps = InputProps<string> & { onSubmit: () => void };

/** Adds one item after another. Submitting keeps the keyboard open. */
export function QuickAddField({ onSubmit, ...field }: QuickAddFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelInside
      enterKeyHint="done"
      submitBehavior="submit"
      // react-native-web ignores `submitBehavior`.
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton icon="add-circle" color="button" label={t('common.add')} onPress={onSubmit} />
      }
      {...field}
    />
  );
}
