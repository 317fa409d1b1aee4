import { getWeightedMedian, toRadians, type LineRegion } from './geometry';

/** The angle of a shorter region is mostly noise. */
const MIN_REFERENCE_ASPECT_RATIO = 4;

/** A line that deviates from the page by more degrees is a stamp, a logo or handwriting. */
const MAX_REFERENCE_DEVIATION = 6;

/** The vertical distance, in line heights, at which a reference line has half of its weight. */
const HALF_WEIGHT_DISTANCE = 4;

/** Returns the mean angle of the `references` near `y`. Perspective and curled paper make it vary down the page. */
function getLocalAngle(references: LineRegion[], y: number): number {
  let angleSum = 0;
  let weightSum = 0;
  for (const { center, width, height, angle } of references) {
    const distance = (center.y - y) / (HALF_WEIGHT_DISTANCE * height);
    const weight = width ** 2 / (1 + distance ** 2);
    angleSum += angle * weight;
    weightSum += weight;
  }
  return weightSum > 0 ? angleSum / weightSum : 0;
}

/** Moves each region to cancel the skew around it, so that printed rows are horizontal and columns are vertical. */
export function deskewRegions<Region extends LineRegion>(regions: Region[]): Region[] {
  const pageAngle = getWeightedMedian(regions, ({ angle }) => angle);
  const pivotX = getWeightedMedian(regions, ({ center }) => center.x);
  const pivotY = getWeightedMedian(regions, ({ center }) => center.y);
  const pageSlope = Math.tan(toRadians(pageAngle));
  const references = regions.filter(
    ({ width, height, angle }) =>
      width >= MIN_REFERENCE_ASPECT_RATIO * height && Math.abs(angle - pageAngle) <= MAX_REFERENCE_DEVIATION
  );
  return regions.map((region) => {
    const { x, y } = region.center;
    const rowSlope = Math.tan(toRadians(getLocalAngle(references, y)));
    return { ...region, center: { x: x + pageSlope * (y - pivotY), y: y - rowSlope * (x - pivotX) } };
  });
}
