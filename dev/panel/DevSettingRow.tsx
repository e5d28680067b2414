import { ChipsField } from '@/components/ui/ChipsField';

import { type DevSettings, useDevSettings } from '../dev-settings';

type DevSettingRowProps<Name extends keyof DevSettings> = {
  name: Name;
  title: string;
  values: readonly DevSettings[Name][];
};

export function DevSettingRow<Name extends keyof DevSettings>({
  name,
  title,
  values,
}: DevSettingRowProps<Name>) {
  return (
    <ChipsField
      label={title}
      choices={values.map((value) => ({ value, label: value }))}
      value={useDevSettings((settings) => settings[name])}
      onChange={(value) => useDevSettings.setState({ [name]: value })}
    />
  );
}
