import { useTranslation } from 'react-i18next';

import { COMMON_CURRENCIES } from '@/constants/currencies';
import { useLocale } from '@/context/locale-store';
import { deviceCurrency } from '@/device/locale';
import CURRENCY_NAMES from '@/i18n/currency-names.generated.json';
import { CURRENCIES } from '@/rules/currency';

import { PickSheet } from '../ui/PickSheet';

export type CurrencySheetProps = {
  value: string;
  note?: string;
  onChange: (currency: string) => void;
  onClose: () => void;
};

export function useCurrencyNames(): Record<string, string> {
  return CURRENCY_NAMES[useLocale((locale) => locale.language)];
}

export function CurrencySheet(props: CurrencySheetProps) {
  const { t } = useTranslation();
  const names = useCurrencyNames();
  const codes = [...new Set([deviceCurrency(), props.value, ...COMMON_CURRENCIES, ...CURRENCIES])];
  return (
    <PickSheet
      title={t('pay.currency')}
      options={codes.map((code) => ({ value: code, title: names[code] ?? code, detail: code }))}
      {...props}
    />
  );
}
