import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChange' | 'style' | 'autoFocus'
>;

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="search"
      isLabelInside
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            color="muted"
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
