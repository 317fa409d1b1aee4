import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expectAccessible, pressButton } from './support/app';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { getDraftCheckboxes, openSmartSource, startAsVip } from './support/smart';

// The clip lasts 4 seconds and says "Lunch yesterday was fourteen dollars and twenty cents".
const CLIP_PATH = 'test/fixtures/voice/lunch.wav';
const PADDED_CLIP_PATH = path.join(tmpdir(), `dreamward-voice-${process.pid}.wav`);
const SILENCE_SECONDS = 3;

/** Chromium starts the clip when the microphone opens, which on a busy machine is well before recording starts. */
function prependSilence(wav: Buffer) {
  const samplesOffset = wav.indexOf('data') + 8;
  const bytesPerSecond = wav.readUInt32LE(28);
  const paddedWav = Buffer.concat([
    wav.subarray(0, samplesOffset),
    Buffer.alloc(bytesPerSecond * SILENCE_SECONDS),
    wav.subarray(samplesOffset),
  ]);
  paddedWav.writeUInt32LE(paddedWav.length - 8, 4);
  paddedWav.writeUInt32LE(paddedWav.length - samplesOffset, samplesOffset - 4);
  return paddedWav;
}

test.beforeAll(() => writeFileSync(PADDED_CLIP_PATH, prependSilence(readFileSync(CLIP_PATH))));
test.afterAll(() => rmSync(PADDED_CLIP_PATH));

test.use({
  permissions: ['microphone'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${PADDED_CLIP_PATH}%noloop`,
  ]),
});

test('an entry spoken while the button is held becomes a draft', async ({ page }) => {
  await startAsVip(page);
  await openSmartSource(page, 'Voice');
  await expect(page.getByText('Understands English only')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Record', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[89]|[1-5]\d)/);
  await page.mouse.up();

  await expect(getDraftCheckboxes(page)).toHaveAccessibleName(/-\$14\.20, Food · Yesterday/, { timeout: 60_000 });
  await expect(page.getByText(/lunch yesterday was/i)).toBeVisible();
  await pressButton(page, 'Save selected');
  await expect(page.getByText('1 entry saved.')).toBeVisible();
});
