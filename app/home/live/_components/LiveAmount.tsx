import { Amount, type AmountProps } from '@/components/Amount';

import { useFigure } from '../_hooks/useLiveFigures';

type LiveAmountProps = Omit<AmountProps, 'minor'> & {
  figure: 'period' | 'year' | 'yearForecast' | 'hourly' | 'perSecondFine';
};

export function LiveAmount({ figure, ...amount }: LiveAmountProps) {
  return (
    <Amount minor={useFigure((figures) => figures[figure])} testID={`live-${figure}`} {...amount} />
  );
}
