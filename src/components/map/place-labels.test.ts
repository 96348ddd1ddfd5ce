import { expect, test } from 'vitest';
import { labelWidth, placeLabels } from './place-labels';

const MAP = { width: 288, height: 240 };

const dot = (id: string, x: number, y: number, onTop = false) => ({
  x,
  y,
  pin: { id, lat: 0, lng: 0, label: `${id} · now`, color: '', onTop },
});

const crowd = (spacing: number) =>
  Array.from({ length: 30 }, (_, index) =>
    dot(
      `Packer ${index}`,
      140 + (index % 6) * spacing,
      110 + Math.floor(index / 6) * spacing,
    ),
  );

const labelsOf = (placed: ReturnType<typeof placeLabels>) =>
  placed.flatMap(({ label }) => label ?? []);

test('labels two people at one spot above and below it', () => {
  const pair = [dot('Avan', 144, 120), dot('Omar', 144, 120)];
  expect(labelsOf(placeLabels(pair, MAP))).toMatchObject([
    { x: 144, y: 94 },
    { x: 144, y: 146 },
  ]);
});

test('in a crowd everyone keeps a dot, and no label covers a dot or a label', () => {
  const placed = placeLabels(crowd(4), MAP);
  const labels = labelsOf(placed);
  const dots = placed.map(({ x, y }) => ({ x, y, width: 12, height: 12 }));

  expect(placed).toHaveLength(30);
  expect(labels).toHaveLength(7);
  for (const label of labels) {
    const touched = [...labels, ...dots].filter(
      other =>
        Math.abs(other.x - label.x) * 2 < other.width + label.width &&
        Math.abs(other.y - label.y) * 2 < other.height + label.height,
    );
    expect(touched).toEqual([label]);
  }
});

test('in a crowd, whoever needs attention is labelled first', () => {
  const labelOfLast = (onTop: boolean) =>
    placeLabels([...crowd(4), dot('Rebin', 144, 110, onTop)], MAP).find(
      ({ pin }) => pin.id === 'Rebin',
    )?.label;
  expect(labelOfLast(false)).toBeUndefined();
  expect(labelOfLast(true)).toMatchObject({ x: 144, y: 84 });
});

test('the same crowd is all labelled once it is spread out', () => {
  const placed = placeLabels(crowd(120), { width: 900, height: 700 });
  expect(labelsOf(placed)).toHaveLength(30);
});

test('keeps a label inside the map, and gives none to a pin out of view', () => {
  const [corner, outside] = placeLabels(
    [dot('Avan', 2, 2), dot('Omar', 300, 120)],
    MAP,
  );
  expect(corner.label.x - corner.label.width / 2).toBe(4);
  expect(corner.label.y).toBe(28);
  expect(outside.label).toBeUndefined();
});

test('marks of direction take no width', () => {
  expect(labelWidth('\u2067\u2068Avan\u2069\u2069')).toBe(labelWidth('Avan'));
});
