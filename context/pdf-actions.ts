import { sharePdf } from '@/device/pdf-sharing';
import { createDatabaseReport } from '@/formats/report/database-report';
import { createEarningsReport } from '@/formats/report/earnings-report';
import type { ReportPeriod } from '@/formats/report/report-period';
import { momentAt } from '@/rules/clock';
import type { Ledger } from '@/rules/ledger';
import type { Database, Entry } from '@/types/database';

import { daysOffStore } from './days-off-store';
import { useLifecycle } from './lifecycle-store';
import { useLocale } from './locale-store';

export function exportEarningsPdf(ledger: Ledger, period: ReportPeriod): Promise<void> {
  const { format } = useLocale.getState();
  return sharePdf(
    createEarningsReport({
      ledger,
      daysOff: daysOffStore.getState().data,
      period,
      now: momentAt(Date.now()),
      format,
    }),
  );
}

export function exportDatabasePdf(database: Database, entries: readonly Entry[]): Promise<void> {
  return sharePdf(
    createDatabaseReport(
      database,
      entries,
      useLifecycle.getState().today,
      useLocale.getState().format,
    ),
  );
}
