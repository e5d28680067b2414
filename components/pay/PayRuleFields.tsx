import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { daysOffStore } from '@/context/days-off-store';
import { useSaved } from '@/context/storage/saved-store';
import { type Draft, fieldProps } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { PAY_RULE_KINDS, PayRuleFormSchema, type PayRuleValues } from '@/rules/pay-rule-form';
import { payPeriodOn } from '@/rules/payday';

import { Banner } from '../ui/Banner';
import { ChipsField } from '../ui/ChipsField';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { Group } from '../ui/Group';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

type PayRuleFieldsProps = { form: Draft<PayRuleValues> };

export function PayRuleFields({ form }: PayRuleFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { holidays } = useSaved(daysOffStore);
  const values = useStore(form.store, (state) => state.values);
  const rule = v.safeParse(PayRuleFormSchema, values);
  const next = rule.success && payPeriodOn({ payRule: rule.output, holidays }, today).next.day;
  const { kind } = values;
  const monthDays = kind === 'fixedDay' ? (['day'] as const) : (['firstDay', 'secondDay'] as const);

  return (
    <>
      <form.Field name="kind">
        {(field) => (
          <ChipsField
            label={t('pay.payday')}
            choices={PAY_RULE_KINDS.map((value) => ({ value, label: t(`pay.rule.${value}`) }))}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      {(kind === 'fixedDay' || kind === 'twiceMonthly') && (
        <Field hint={t('pay.lastDayHint')}>
          <View style={layout.pair}>
            {monthDays.map((name) => (
              <form.Field key={name} name={name}>
                {(field) => (
                  <TextField
                    label={t(`pay.${name}`)}
                    inputMode="numeric"
                    selectTextOnFocus
                    style={layout.fill}
                    {...fieldProps(field)}
                  />
                )}
              </form.Field>
            ))}
          </View>
        </Field>
      )}
      {(kind === 'weekly' || kind === 'biweekly') && (
        <form.Field name="anchor">
          {(field) => (
            <DateTimeField
              mode="date"
              label={t('pay.anchor')}
              hint={t('pay.anchorHint')}
              {...fieldProps(field)}
            />
          )}
        </form.Field>
      )}
      <form.Field name="avoidHolidays">
        {(field) => (
          <Group>
            <SwitchRow
              title={t('pay.avoidHolidays')}
              detail={t('pay.avoidHolidaysHint')}
              {...fieldProps(field)}
            />
          </Group>
        )}
      </form.Field>
      {next && <Banner message={t('pay.nextPayday', { date: format.day(next, 'full') })} />}
    </>
  );
}
