interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const area = (box: Box) => box.width * box.height;

/** Intersection over union. */
export function overlap(a: Box, b: Box): number {
  const width =
    Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height =
    Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  const shared = Math.max(0, width) * Math.max(0, height);
  return shared / (area(a) + area(b) - shared);
}

export function centre(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Turns, scales and moves (x, y) to (ax − by + dx, bx + ay + dy). */
export interface Similarity {
  a: number;
  b: number;
  dx: number;
  dy: number;
}

/** The least-squares fit that takes each `from` to its `to`. */
export function fitSimilarity(pairs: { from: Point; to: Point }[]): Similarity {
  const source = centre(pairs.map(pair => pair.from));
  const target = centre(pairs.map(pair => pair.to));
  let along = 0;
  let across = 0;
  let spread = 0;
  for (const { from, to } of pairs) {
    const x = from.x - source.x;
    const y = from.y - source.y;
    along += x * (to.x - target.x) + y * (to.y - target.y);
    across += x * (to.y - target.y) - y * (to.x - target.x);
    spread += x * x + y * y;
  }
  const a = along / spread;
  const b = across / spread;
  return {
    a,
    b,
    dx: target.x - (a * source.x - b * source.y),
    dy: target.y - (b * source.x + a * source.y),
  };
}

export function invert(forward: Similarity): Similarity {
  const squaredScale = forward.a ** 2 + forward.b ** 2;
  const a = forward.a / squaredScale;
  const b = -forward.b / squaredScale;
  return {
    a,
    b,
    dx: b * forward.dy - a * forward.dx,
    dy: -b * forward.dx - a * forward.dy,
  };
}
