import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintDocument } from '@/formats/report/print-document';
import { createFileName } from '@/rules/text';

import { createExportFile } from './file-sharing';

export async function sharePdf({
  title,
  html,
  width,
  height,
  margin,
}: PrintDocument): Promise<void> {
  // iOS uses `margins`. Android uses the document's `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const file = createExportFile(createFileName(title, 'pdf'));
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}
