import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Draft, fieldProps } from '@/hooks/useDraft';
import type { HoursPath, HoursValues, WeekValues } from '@/rules/week-form';

import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { Group } from '../ui/Group';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

type HoursFieldsProps = {
  form: Draft<WeekValues>;
  path: HoursPath;
  hours: HoursValues;
  showsAll: boolean;
};

export function HoursFields({ form, path, hours, showsAll }: HoursFieldsProps) {
  const { t } = useTranslation();
  const mayBeNight = hours.endsNextDay || hours.end <= hours.start;
  const hasBreak = /[1-9]/.test(hours.breakMinutes);
  return (
    <>
      <form.Field name={`${path}.end`}>
        {(endField) => {
          // The error spans the row, below the switch that can resolve it.
          const { error, ...endProps } = fieldProps(endField);
          return (
            <Field error={error}>
              <View style={layout.pair}>
                <form.Field name={`${path}.start`}>
                  {(field) => (
                    <DateTimeField
                      mode="time"
                      label={t('pay.start')}
                      style={layout.fill}
                      {...fieldProps(field)}
                    />
                  )}
                </form.Field>
                <DateTimeField mode="time" label={t('pay.end')} style={layout.fill} {...endProps} />
              </View>
              {mayBeNight && (
                <form.Field name={`${path}.endsNextDay`}>
                  {(field) => (
                    <Group>
                      <SwitchRow
                        title={t('pay.endsNextDay')}
                        detail={t('pay.endsNextDayHint')}
                        {...fieldProps(field)}
                      />
                    </Group>
                  )}
                </form.Field>
              )}
            </Field>
          );
        }}
      </form.Field>
      <form.Field name={`${path}.breakMinutes`}>
        {(field) => (
          <TextField
            label={t('pay.break')}
            inputMode="numeric"
            placeholder="0"
            {...fieldProps(field)}
          />
        )}
      </form.Field>
      {showsAll && hasBreak && (
        <form.Field name={`${path}.breakStart`}>
          {(field) => (
            <DateTimeField
              mode="time"
              isOptional
              label={t('pay.breakStart')}
              hint={t('pay.breakStartHint')}
              {...fieldProps(field)}
            />
          )}
        </form.Field>
      )}
    </>
  );
}
