import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledProgress } from '@/components/LabeledProgress';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { partsOf } from '@/rules/days';
import { FINE_DIGITS } from '@/rules/live';

import { useMinuteFigures } from '../_hooks/useLiveFigures';
import { LiveAmount } from './LiveAmount';

export function YearCard() {
  const { t } = useTranslation();
  const { yearProgress, now } = useMinuteFigures();
  return (
    <Card>
      <LabeledProgress label={t('live.yearProgress')} progress={yearProgress} />
      <View style={layout.row}>
        <Text variant="small" color="muted" style={layout.fill}>
          {t('live.byYearEnd', { year: partsOf(now.day).year })}
        </Text>
        <LiveAmount figure="yearForecast" variant="label" color="muted" />
      </View>
      <SplitRow
        figures={[
          { label: t('live.hourly'), value: <LiveAmount figure="hourly" centered /> },
          {
            label: t('live.perSecond'),
            value: <LiveAmount figure="perSecondFine" extraDigits={FINE_DIGITS} centered />,
          },
        ]}
      />
    </Card>
  );
}
