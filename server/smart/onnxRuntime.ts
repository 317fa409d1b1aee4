import type * as Ort from 'onnxruntime-node';

export type OnnxRuntime = typeof Ort;

/** Imports the runtime on first use, so that the server starts on platforms for which it has no binary. */
export async function loadOnnxRuntime(): Promise<OnnxRuntime> {
  // Telemetry is on by default, and the native library reads this variable when it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

/** Loads the ONNX file at `modelPath`. The session uses one thread, because the pool runs one process for each core. */
export async function createOnnxSession(modelPath: string): Promise<Ort.InferenceSession> {
  const { InferenceSession } = await loadOnnxRuntime();
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: 1,
    // Input shapes differ in every run, so both caches would only retain the peak allocation.
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
}
