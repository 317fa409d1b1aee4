export interface Point {
  x: number;
  y: number;
}

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** A rotated rectangle around one line of text. */
export interface LineRegion {
  center: Point;
  /** The extent along the line. */
  width: number;
  height: number;
  /** The direction of the line in degrees, clockwise from the x axis. */
  angle: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Maps `degrees` to the range from -90 to 90, because a line's axis is the same after a half turn. */
export function normalizeAxisAngle(degrees: number): number {
  return degrees - 180 * Math.round(degrees / 180);
}

/** Rotates the vector `offset` clockwise and adds it to `origin`. */
function addRotatedOffset(origin: Point, offset: Point, degrees: number): Point {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return { x: origin.x + offset.x * cos - offset.y * sin, y: origin.y + offset.x * sin + offset.y * cos };
}

export function toLineRegion([topLeft, topRight, bottomRight, bottomLeft]: Quad): LineRegion {
  return {
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: (Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x) * 180) / Math.PI,
  };
}

export function toQuad({ center, width, height, angle }: LineRegion): Quad {
  return [
    addRotatedOffset(center, { x: -width / 2, y: -height / 2 }, angle),
    addRotatedOffset(center, { x: width / 2, y: -height / 2 }, angle),
    addRotatedOffset(center, { x: width / 2, y: height / 2 }, angle),
    addRotatedOffset(center, { x: -width / 2, y: height / 2 }, angle),
  ];
}

/** Returns the median of `getValue` over `regions`, weighted by width: long lines are measured most precisely. */
export function getWeightedMedian(regions: LineRegion[], getValue: (region: LineRegion) => number): number {
  let remainingWeight = regions.reduce((sum, { width }) => sum + width, 0) / 2;
  for (const region of regions.toSorted((first, second) => getValue(first) - getValue(second))) {
    remainingWeight -= region.width;
    if (remainingWeight <= 0) {
      return getValue(region);
    }
  }
  return 0;
}
