const LOBE_COUNT = 6;
const STEPS_PER_LOBE = 256;

function computeSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}

const LANCZOS_KERNEL = Float32Array.from({ length: LOBE_COUNT * STEPS_PER_LOBE + 1 }, (_, step) => {
  const distance = step / STEPS_PER_LOBE;
  return computeSinc(distance) * computeSinc(distance / LOBE_COUNT);
});

/** Converts the sample rate with a Lanczos filter, which also removes the frequencies that `outputRate` cannot hold. */
export function resampleAudio(samples: Float32Array, inputRate: number, outputRate: number): Float32Array {
  if (inputRate === outputRate) return samples;
  const ratio = inputRate / outputRate;
  const lobeWidth = Math.max(1, ratio);
  const stepsPerSample = STEPS_PER_LOBE / lobeWidth;
  const radius = LOBE_COUNT * lobeWidth;

  return new Float32Array(Math.floor(samples.length / ratio)).map((_, outputIndex) => {
    const center = outputIndex * ratio;
    const lastIndex = Math.min(samples.length - 1, center + radius);
    let sum = 0;
    for (let index = Math.max(0, Math.ceil(center - radius)); index <= lastIndex; index += 1) {
      const step = Math.floor(Math.abs(index - center) * stepsPerSample + 0.5);
      sum += (samples[index] ?? 0) * (LANCZOS_KERNEL[step] ?? 0);
    }
    return sum / lobeWidth;
  });
}
