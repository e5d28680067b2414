import type { Block, TextBlockType } from '@/types/block';

export type BlockContent = Omit<Block, 'id'>;

const CODE_FENCE = '```';

// Longer markers precede the markers that they start with.
const MARKERS: [string, Omit<BlockContent, 'content'>][] = [
  ['### ', { type: 'h3' }],
  ['## ', { type: 'h2' }],
  ['# ', { type: 'h1' }],
  ['- [x] ', { type: 'todo', checked: true }],
  ['- [ ] ', { type: 'todo' }],
  ['[ ] ', { type: 'todo' }],
  ['[] ', { type: 'todo' }],
  ['- ', { type: 'bullet' }],
  ['* ', { type: 'bullet' }],
  ['• ', { type: 'bullet' }],
  ['1. ', { type: 'numbered' }],
  ['> ', { type: 'quote' }],
  [CODE_FENCE, { type: 'code' }],
];

/** Returns the block that the Markdown marker at the start of `line` denotes, if there is one. */
export function parseMarker(line: string): BlockContent | undefined {
  const match = MARKERS.find(([marker]) => line.startsWith(marker));
  return match && { ...match[1], content: line.slice(match[0].length) };
}

/** Only `nextListNumber` continues a list, so a line such as "10. März" keeps its number. */
function parseLine(line: string, nextListNumber: number): BlockContent | undefined {
  const text = line.trimStart();
  const numberMarker = `${nextListNumber}. `;
  return text.startsWith(numberMarker)
    ? { type: 'numbered', content: text.slice(numberMarker.length) }
    : parseMarker(text);
}

/** Converts pasted `lines` to blocks. Blank lines are dropped, except for the last line. */
export function parseLines(lines: readonly string[], defaultType: TextBlockType): BlockContent[] {
  const blocks: BlockContent[] = [];
  let listNumber = 0;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] ?? '';
    if (line.trim() === '' && index < lines.length - 1) continue;
    const block = parseLine(line, listNumber + 1);
    if (block?.type !== 'numbered') listNumber = 0;
    else listNumber++;

    const closingIndex = block?.type === 'code' ? lines.indexOf(CODE_FENCE, index + 1) : -1;
    if (block && closingIndex >= 0) {
      blocks.push({
        type: 'code',
        content: lines.slice(index + 1, closingIndex).join('\n'),
        language: block.content || undefined,
      });
      index = closingIndex;
    } else {
      blocks.push(block ?? { type: defaultType, content: line });
    }
  }
  return blocks;
}
