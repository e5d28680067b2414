import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencyRow } from '@/components/pay/CurrencyRow';
import { PayRuleFields } from '@/components/pay/PayRuleFields';
import { SalaryFields } from '@/components/pay/SalaryFields';
import { TrackingStartFields } from '@/components/pay/TrackingStartFields';
import { WeekFields } from '@/components/pay/WeekFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';

import type { SetupForms } from './_hooks/useSetupForms';

type SetupScreenProps = { step: number; forms: SetupForms; onBack: () => void };

const STEPS = ['salary', 'payday', 'week', 'tracking'] as const;

export function SetupScreen({ step, forms, onBack }: SetupScreenProps) {
  const { t } = useTranslation();
  const name = STEPS[step - 1] ?? 'salary';
  const position = t('onboarding.step', { step, total: STEPS.length });

  return (
    <Screen eyebrow={position} title={t(`onboarding.${name}`)} onBack={onBack}>
      <ProgressBar label={position} share={step / STEPS.length} />
      <Card style={styles.card}>
        {name === 'salary' && (
          <>
            <forms.salary.Field name="currency">
              {(field) => (
                <Group>
                  <CurrencyRow value={field.state.value} onChange={field.handleChange} />
                </Group>
              )}
            </forms.salary.Field>
            <SalaryFields form={forms.salary} />
          </>
        )}
        {name === 'payday' && <PayRuleFields form={forms.payday} />}
        {name === 'week' && <WeekFields form={forms.week} />}
        {name === 'tracking' && (
          <>
            <TrackingStartFields form={forms.tracking} />
            <Banner message={t('onboarding.changeLater')} />
          </>
        )}
        <Button
          label={t(name === 'tracking' ? 'onboarding.finish' : 'common.continue')}
          onPress={() => forms[name].handleSubmit()}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg, paddingHorizontal: SPACE.lg } });
