import { i18n } from '@/i18n';

import { html, type Markup } from './html';

export type PrintColumn<Row> = {
  header: string;
  className: 'text' | 'nowrap' | 'number';
  getCell: (row: Row) => string;
  total?: string;
};

/** The totals are a body row, because a `tfoot` would repeat on every page. */
export function renderTable<Row>(
  columns: readonly PrintColumn<Row>[],
  rows: readonly Row[],
): Markup {
  const renderCells = (getText: (column: PrintColumn<Row>, index: number) => string) =>
    columns.map(
      (column, index) => html`<td class="${column.className}">${getText(column, index)}</td>`,
    );
  const totalCells = renderCells(({ total }, index) =>
    index === 0 ? i18n.t('common.total') : (total ?? ''),
  );

  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ header, className }) => html`<th class="${className} text">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(({ getCell }) => getCell(row))}
          </tr>`,
      )}
      ${
        columns.some(({ total }) => total)
          ? html`<tr class="total">
              ${totalCells}
            </tr>`
          : ''
      }
    </tbody>
  </table>`;
}
