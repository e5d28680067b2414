import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FigureRow } from '@/components/ui/FigureRow';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { countBackupContents, type ValidatedBackup } from '@/formats/backup';
import { useFormat } from '@/hooks/useFormat';
import { formatInstant } from '@/i18n/format';
import { entriesOf } from '@/rules/lists';

type BackupSummaryProps = { backup: ValidatedBackup };

export function BackupSummary({ backup }: BackupSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="strong">
        {t('backup.createdAt', { date: formatInstant(backup.createdAt, format) })}
      </Text>
      <View style={layout.stack}>
        {entriesOf(countBackupContents(backup)).map(([name, count]) => (
          <FigureRow key={name} label={t(`backup.contents.${name}`)} value={format.number(count)} />
        ))}
      </View>
      <Banner tone="warning" message={t('backup.restoreWarning')} />
    </>
  );
}
