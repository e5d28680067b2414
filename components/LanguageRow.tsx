import { useTranslation } from 'react-i18next';

import { LANGUAGE_CHOICES } from '@/constants/languages';
import { useLocale } from '@/context/locale-store';
import { changeSettings } from '@/context/settings-store';

import { SelectRow } from './ui/SelectRow';

/** Requires a loaded `settingsStore`. */
export function LanguageRow() {
  const { t } = useTranslation();
  const currentLanguage = useLocale((locale) => locale.language);
  return (
    <SelectRow
      icon="translate"
      title={t('settings.language')}
      choices={LANGUAGE_CHOICES}
      value={currentLanguage}
      onChange={(language) => changeSettings({ language })}
    />
  );
}
