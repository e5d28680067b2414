import { PALETTES, TONES } from './theme';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour that these layers give, bottom first. */
function flatten(...layers) {
  return layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha)),
    );
}

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

describe.each(Object.values(PALETTES))('the $scheme theme', (colors) => {
  const washes = [
    ['canvas', 'washBlue'],
    ['canvas', 'washGreen'],
  ];
  const cards = washes.map((wash) => [...wash, 'card']);
  const pairs = [
    ...['text', 'muted', 'link'].flatMap((ink) =>
      [...washes, ['field'], ['surface', 'pressed']].map((ground) => [ink, ground, 4.5]),
    ),
    ...TONES.flatMap((tone) => [...cards, [`${tone}Tint`]].map((ground) => [tone, ground, 4.5])),
    ...TONES.map((tone) => ['text', [`${tone}Tint`], 4.5]),
    ...cards.flatMap((ground) => [
      ['brand', ground, 3],
      ['gold', ground, 3],
    ]),
    ['onButton', ['button'], 4.5],
    ['fieldBorder', ['field'], 3],
  ];

  it.each(pairs)('shows %s on %j with a contrast of %d', (ink, ground, least) => {
    const [a, b] = [
      luminance(channels(colors[ink])),
      luminance(flatten(...ground.map((name) => colors[name]))),
    ];
    expect(Math.max(a / b, b / a)).toBeGreaterThanOrEqual(least);
  });
});
