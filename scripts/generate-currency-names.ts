// Hermes has no Intl.DisplayNames, so currency names are taken from Node's CLDR data and shipped.
import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';
import { CURRENCIES } from '@/rules/currency';

function namesIn(language: string) {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const capitalised = (name: string) => name.replace(/^./, (first) => first.toUpperCase());
  return Object.fromEntries(CURRENCIES.map((code) => [code, capitalised(names.of(code) ?? code)]));
}

const table = Object.fromEntries(LANGUAGES.map((language) => [language, namesIn(language)]));
writeFileSync('i18n/currency-names.generated.json', `${JSON.stringify(table)}\n`);
