/** Text as a search compares it: without case or accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

// A flag, or a character with all its modifiers and whatever joins on. Hermes has no Segmenter.
const MODIFIERS = '(?:\\ufe0f|\\u20e3|[\\u{1f3fb}-\\u{1f3ff}]|[\\u{e0020}-\\u{e007f}])*';
const SYMBOL = new RegExp(
  `[\\u{1f1e6}-\\u{1f1ff}]{2}|\\S${MODIFIERS}(?:\\u200d\\S${MODIFIERS})*`,
  'gu',
);

/** The last emoji or character, whole. */
export function lastSymbol(text: string): string | undefined {
  return text.match(SYMBOL)?.at(-1);
}

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Joins the non-empty `parts` of a row's detail line. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes the characters that file systems or file URLs reserve, and bounds the length. */
export function createFileName(baseName: string, extension: string): string {
  const safeName = baseName.replace(/[\\/:*?"<>|#%\s]+/g, ' ').replace(/^[. ]+/, '');
  return `${truncateText(safeName, 60).trim() || 'Paytide'}.${extension}`;
}
