// Builders of SVG path data for the goal backgrounds. The y axis points down.

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 200;

type Circle = readonly [centerX: number, centerY: number, radius: number];
type Rectangle = readonly [left: number, top: number, width: number, height: number];
type Pine = readonly [centerX: number, baseY: number, height: number];

export function drawCircles(...circles: Circle[]): string {
  return circles
    .map(
      ([x, y, radius]) =>
        `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`
    )
    .join('');
}

export function drawRectangles(...rectangles: Rectangle[]): string {
  return rectangles.map(([left, top, width, height]) => `M${left} ${top}h${width}v${height}h${-width}Z`).join('');
}

/** Four-pointed stars. */
export function drawStars(...stars: Circle[]): string {
  return stars
    .map(([x, y, radius]) => {
      const curve = `Q${x} ${y} `;
      return `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
    })
    .join('');
}

/** Each pine is three overlapping triangles. */
export function drawPines(...pines: Pine[]): string {
  return pines
    .flatMap(([x, baseY, height]) =>
      [0, 1, 2].map((tierIndex) => {
        const top = baseY - height + (tierIndex * height) / 4;
        const halfWidth = (height * (3 + tierIndex)) / 20;
        return `M${x} ${top}l${halfWidth} ${height / 2}h${-halfWidth * 2}Z`;
      })
    )
    .join('');
}

/** Fills the area below `outline`, which must run from the scene's left edge to its right edge. */
export function drawGround(outline: string): string {
  return `${outline}V${SCENE_HEIGHT}H0Z`;
}
