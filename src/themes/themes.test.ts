import { expect, test } from 'vitest';
import { THEMES } from './themes';

const TEXT_ON = [
  [
    ['text', 'muted', 'good', 'waiting', 'bad'],
    ['background', 'card', 'sheet', 'input', 'tabBar'],
  ],
  [['onFill'], ['primary', 'notification']],
];

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]): number {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(THEMES))(
  'all text in the %s theme has AA contrast',
  (_, { colors }) => {
    const faint = TEXT_ON.flatMap(([tones, grounds]) =>
      tones.flatMap(tone => grounds.map(ground => [tone, ground])),
    ).filter(([tone, ground]) => contrast(colors[tone], colors[ground]) < 4.5);
    expect(faint).toEqual([]);
  },
);
