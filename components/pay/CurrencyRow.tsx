import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { CurrencySheet, type CurrencySheetProps, useCurrencyNames } from './CurrencySheet';

/** Shows the currency, and opens the list to change it. */
export function CurrencyRow(props: Omit<CurrencySheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const names = useCurrencyNames();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="language"
        title={t('pay.currency')}
        detail={`${props.value} · ${names[props.value]}`}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <CurrencySheet {...props} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
