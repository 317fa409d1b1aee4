import type { TextBox } from './positionedText';

export interface TextLine {
  /** From left to right. */
  boxes: TextBox[];
  /** The boxes' text, joined by spaces. */
  text: string;
  top: number;
  bottom: number;
}

/** The largest distance between the vertical centers of a line and a box on it, as a fraction of their height. */
const MAX_CENTER_OFFSET = 0.5;

function getCenterY({ top, height }: TextBox): number {
  return top + height / 2;
}

function createLine(boxes: TextBox[]): TextLine {
  const sortedBoxes = boxes.toSorted((a, b) => a.left - b.left);
  return {
    boxes: sortedBoxes,
    text: sortedBoxes.map(({ text }) => text.trim()).join(' '),
    top: boxes.reduce((top, box) => Math.min(top, box.top), Infinity),
    bottom: boxes.reduce((bottom, box) => Math.max(bottom, box.top + box.height), -Infinity),
  };
}

/** Groups the boxes of one page into lines, from top to bottom. Blank boxes are dropped. */
export function groupIntoLines(boxes: readonly TextBox[]): TextLine[] {
  const groups: { boxes: TextBox[]; centerY: number; height: number }[] = [];
  for (const box of boxes.filter(({ text }) => text.trim() !== '').sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const group = groups.at(-1);
    if (group && getCenterY(box) - group.centerY <= MAX_CENTER_OFFSET * Math.min(box.height, group.height)) {
      group.boxes.push(box);
      group.centerY += (getCenterY(box) - group.centerY) / group.boxes.length;
      group.height += (box.height - group.height) / group.boxes.length;
    } else {
      groups.push({ boxes: [box], centerY: getCenterY(box), height: box.height });
    }
  }
  return groups.map((group) => createLine(group.boxes));
}
