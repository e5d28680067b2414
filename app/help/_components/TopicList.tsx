import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/ChipsField';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import type { HelpEntry } from '@/i18n/help';
import { entriesOf } from '@/rules/lists';

import { HelpRow } from './HelpRow';

type TopicListProps = { entries: HelpEntry[] };

const GROUP_ICONS: Record<HelpEntry['group'], IconName> = {
  counter: 'bolt',
  salary: 'account-balance-wallet',
  schedule: 'calendar-month',
  payday: 'event',
  goals: 'emoji-events',
  databases: 'table-chart',
  privacy: 'visibility-off',
  backup: 'backup',
  premium: 'workspace-premium',
  tips: 'lightbulb-outline',
};

export const TopicList = memo(function TopicList({ entries }: TopicListProps) {
  const { t } = useTranslation();
  const [selectedGroup, setSelectedGroup] = useState<HelpEntry['group']>('counter');
  return (
    <>
      <ChipsField
        label={t('help.topics')}
        choices={entriesOf(GROUP_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`help.groups.${value}`),
        }))}
        value={selectedGroup}
        onChange={setSelectedGroup}
      />
      <Group>
        {entries
          .filter(({ group }) => group === selectedGroup)
          .map((entry) => (
            <HelpRow key={entry.id} entry={entry} />
          ))}
      </Group>
    </>
  );
});
