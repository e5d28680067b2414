import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type CsvImport, importCsv } from '@/context/csv-actions';
import { type ImportPlan, needsDateOrder } from '@/formats/csv/detect-columns';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOverlay } from '@/hooks/useOverlay';
import { ProblemError } from '@/rules/problem-error';
import { joinDetails, truncateText } from '@/rules/text';

import { ImportColumnRow } from './ImportColumnRow';

type ImportSheetProps = { csvImport: CsvImport; onClose: () => void };

export function ImportSheet({
  csvImport: { name, plan: detectedPlan },
  onClose,
}: ImportSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sheet = useOverlay(onClose);
  const { runAction, isRunning } = useAsyncAction();
  const [plan, setPlan] = useState(detectedPlan);
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { columns, titleIndex, rowCount, skippedLines } = plan;

  function updatePlan(changes: Partial<ImportPlan>) {
    setErrorMessage(undefined);
    setPlan({ ...plan, ...changes });
  }

  async function runImport() {
    const unresolvedColumn = columns.toSpliced(titleIndex, 1).find(needsDateOrder);
    if (unresolvedColumn)
      throw new ProblemError('csv.problems.dateOrder', { name: unresolvedColumn.name });
    const databaseId = await importCsv({ name, plan }, setProgress);
    sheet.close(() => navigate('database', { databaseId }));
  }

  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {isRunning && <ProgressBar label={t('csv.import')} share={progress} />}
      <Button
        label={t('csv.confirm', { count: rowCount })}
        busy={isRunning}
        onPress={() => runAction(runImport, 'csv.problems.notSaved', setErrorMessage)}
        testID="import-confirm"
      />
    </>
  );

  return (
    <Sheet overlay={sheet} title={name} footer={footer}>
      <Text variant="small" color="muted">
        {t('csv.previewHint')}
      </Text>
      {skippedLines.length > 0 && (
        <Banner
          message={t('csv.skipped', { text: truncateText(joinDetails(...skippedLines), 200) })}
        />
      )}
      <Group>
        {columns.map((column, index) => (
          <ImportColumnRow
            key={column.name}
            column={column}
            isTitle={index === titleIndex}
            onUseAsTitle={() => updatePlan({ titleIndex: index })}
            onFormatChange={(changes) =>
              updatePlan({
                columns: columns.with(index, {
                  ...column,
                  format: { ...column.format, ...changes },
                }),
              })
            }
          />
        ))}
      </Group>
    </Sheet>
  );
}
