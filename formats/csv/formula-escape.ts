// A spreadsheet evaluates a cell that starts with = + - or @, unless an apostrophe precedes it.
// A negative number is exempt. Leading apostrophes are matched so that escaping is reversible.
export const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)'*(?:[\t\r]|\s*[=+\-@])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
