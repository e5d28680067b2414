import { PALETTES } from '@/constants/theme';
import type { Format } from '@/i18n/format';
import { formatAxisValue } from '@/i18n/statistics-format';
import { getAxisTicks } from '@/rules/chart-scale';
import { shareOf } from '@/rules/numbers';

import { html, type Markup } from './html';

const WIDTH = 520;
const AXIS_WIDTH = 44;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 130;

export function renderBarChart(
  bars: readonly { label: string; value: number }[],
  format: Format,
): Markup {
  const colors = PALETTES.light;
  const ticks = getAxisTicks(Math.max(0, ...bars.map(({ value }) => value)));
  const baseline = PLOT_TOP + PLOT_HEIGHT;
  const getY = (value: number) => baseline - PLOT_HEIGHT * shareOf(value, Math.max(...ticks));
  const slotWidth = (WIDTH - AXIS_WIDTH) / bars.length;

  const grid = ticks.map(
    (tick) =>
      html`<line
          x1="${AXIS_WIDTH}"
          x2="${WIDTH}"
          y1="${getY(tick)}"
          y2="${getY(tick)}"
          stroke="${colors.mutedTint}"
        />
        <text x="${AXIS_WIDTH - 6}" y="${getY(tick) + 3}" text-anchor="end"
          >${formatAxisValue(tick, format)}</text
        >`,
  );
  const columns = bars.map(({ label, value }, index) => {
    const center = AXIS_WIDTH + (index + 0.5) * slotWidth;
    return html`<rect
        x="${center - slotWidth / 3}"
        y="${getY(value)}"
        width="${(slotWidth * 2) / 3}"
        height="${baseline - getY(value)}"
        rx="2"
        fill="${colors.brand}"
      />
      <text x="${center}" y="${baseline + 13}" text-anchor="middle">${label}</text>`;
  });
  return html`<svg viewBox="0 0 ${WIDTH} ${baseline + 18}">${grid}${columns}</svg>`;
}
