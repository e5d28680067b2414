import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACE, TYPE } from '@/constants/theme';
import { saveEntryTitle } from '@/context/entry-actions';
import { showProblem } from '@/context/prompt-store';
import type { EntryReference } from '@/types/database';
import { isNameTooLong } from '@/types/primitives';

import { GrowingInput } from '../GrowingInput';

type TitleFieldProps = { reference: EntryReference; title: string };

export function TitleField({ reference, title }: TitleFieldProps) {
  const { t } = useTranslation();

  function handleChange(text: string) {
    const singleLine = text.replace(/[\r\n]+/g, ' ');
    if (isNameTooLong(singleLine)) showProblem('problems.nameLong');
    else saveEntryTitle(reference, singleLine);
  }

  return (
    <GrowingInput
      aria-label={t('databases.title')}
      placeholder={t('databases.untitled')}
      autoFocus={title === ''}
      value={title}
      onChangeText={handleChange}
      onReturn={Keyboard.dismiss}
      style={[TYPE.heading, styles.title]}
    />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm } });
