import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Draft, fieldProps } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { WEEKDAYS } from '@/rules/days';
import { toggled } from '@/rules/lists';
import { hoursOf, type WeekValues } from '@/rules/week-form';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Group } from '../ui/Group';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { HoursFields } from './HoursFields';

type WeekFieldsProps = { form: Draft<WeekValues> };

export function WeekFields({ form }: WeekFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const values = useStore(form.store, (state) => state.values);
  const { weekdays, isPerDay, shared } = values;
  const [showsAll, setShowsAll] = useState(isPerDay || shared.breakStart !== '');

  function setPerDay(isOn: boolean) {
    if (isOn)
      form.setFieldValue(
        'days',
        WEEKDAYS.map(() => shared),
      );
    form.setFieldValue('isPerDay', isOn);
  }

  return (
    <>
      <form.Field name="weekdays">
        {(field) => (
          <Field label={t('pay.workdays')} error={fieldProps(field).error}>
            <View style={layout.wrap}>
              {format.week.map((weekday) => (
                <Chip
                  key={weekday}
                  role="checkbox"
                  label={format.weekday(weekday, 'weekdayShort')}
                  aria-label={format.weekday(weekday)}
                  isChosen={weekdays.includes(weekday)}
                  onPress={() => field.handleChange(toggled(weekdays, weekday))}
                />
              ))}
            </View>
          </Field>
        )}
      </form.Field>
      {showsAll && (
        <Group>
          <SwitchRow
            title={t('pay.perDay')}
            detail={t('pay.perDayHint')}
            value={isPerDay}
            onChange={setPerDay}
          />
        </Group>
      )}
      {isPerDay ? (
        format.week
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => (
            <View
              key={weekday}
              role="group"
              aria-label={format.weekday(weekday)}
              style={layout.stack}
            >
              <Text variant="title" color="link">
                {format.weekday(weekday)}
              </Text>
              <HoursFields form={form} showsAll {...hoursOf(values, weekday)} />
            </View>
          ))
      ) : (
        <HoursFields form={form} path="shared" hours={shared} showsAll={showsAll} />
      )}
      {!showsAll && (
        <Button
          variant="link"
          icon="tune"
          label={t('pay.moreOptions')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
