import type { Image } from 'paddleocr';

import { decodeCtc, type RecognizedLine } from './decodeCtc';
import type { OcrEngine } from './engine';
import { toQuad, type LineRegion } from './geometry';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 3200;
const CHANNEL_COUNT = 3;

/** Returns the bilinear interpolation of `image` at (`x`, `y`), clamped to its edges. */
function samplePixel({ data, width, height }: Image, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1, x));
  const clampedY = Math.max(0, Math.min(height - 1, y));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const weightY = clampedY - row;
  const index = row * width + column;
  const upper = (data[index] ?? 0) * (1 - weightX) + (data[index + 1] ?? 0) * weightX;
  const lower = (data[index + width] ?? 0) * (1 - weightX) + (data[index + width + 1] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Crops, straightens and scales `region` in one pass, to planar channels with values from -1 to 1. */
function createInput(image: Image, region: LineRegion, inputWidth: number): Float32Array {
  const [origin, topRight, , bottomLeft] = toQuad(region);
  const planeSize = inputWidth * INPUT_HEIGHT;
  const input = new Float32Array(CHANNEL_COUNT * planeSize);
  for (let row = 0; row < INPUT_HEIGHT; row += 1) {
    const rowX = origin.x + ((bottomLeft.x - origin.x) * (row + 0.5)) / INPUT_HEIGHT;
    const rowY = origin.y + ((bottomLeft.y - origin.y) * (row + 0.5)) / INPUT_HEIGHT;
    for (let column = 0; column < inputWidth; column += 1) {
      const x = rowX + ((topRight.x - origin.x) * (column + 0.5)) / inputWidth;
      const y = rowY + ((topRight.y - origin.y) * (column + 0.5)) / inputWidth;
      input[row * inputWidth + column] = samplePixel(image, x, y) / 127.5 - 1;
    }
  }
  for (let channel = 1; channel < CHANNEL_COUNT; channel += 1) {
    input.copyWithin(channel * planeSize, 0, planeSize);
  }
  return input;
}

export async function recognizeLine(engine: OcrEngine, image: Image, region: LineRegion): Promise<RecognizedLine> {
  const proportionalWidth = Math.round((INPUT_HEIGHT * region.width) / region.height);
  const inputWidth = Math.min(MAX_INPUT_WIDTH, Math.max(INPUT_HEIGHT, proportionalWidth));
  const shape = [1, CHANNEL_COUNT, INPUT_HEIGHT, inputWidth];
  const tensor = new engine.runtime.Tensor('float32', createInput(image, region, inputWidth), shape);

  const [output] = Object.values(await engine.recognizer.run({ x: tensor }));
  if (!(output?.data instanceof Float32Array)) {
    throw new TypeError('the output of the recognition model is not a float32 tensor');
  }
  return decodeCtc(output.data, engine.alphabet);
}
