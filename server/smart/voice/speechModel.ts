import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { InferenceSession, Tensor } from 'onnxruntime-node';

import { loadOnnxRuntime, type OnnxRuntime } from '../onnxRuntime';

/** Extends the sequence in row `rowIndex` of a decoder state by one token. */
export interface Continuation {
  rowIndex: number;
  tokenId: number;
}

/** The decoder after it has read a batch of token sequences, one in each row. */
export interface DecoderState {
  /** For each row, the unnormalized log probability of each next token, by token id. */
  logits: Float32Array[];
  /** Returns the state that has one row for each continuation. */
  advance: (continuations: readonly Continuation[]) => Promise<DecoderState>;
}

interface SpeechModel {
  runtime: OnnxRuntime;
  encoder: InferenceSession;
  decoder: InferenceSession;
}

type Tensors = Readonly<Record<string, Tensor>>;

const MODEL_PACKAGE = '@moonshine-ai/moonshine-js';
const MODEL_DIRECTORY = 'dist/model/tiny/quantized';

export const END_TOKEN_ID = 2;
const START_TOKEN_ID = 1;
const CACHE_INPUT_PREFIX = 'past_key_values';
// No rows, 8 attention heads, 1 position, 36 values per head.
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

/** Unlike those of `createOnnxSession`, these keep the memory arena: every decoder step allocates the same buffers. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  // Dequantizes the output layer's weights once, when the model loads, and not in every decoder step.
  extra: { session: { disable_quant_qdq: '1' } },
};

let modelPromise: Promise<SpeechModel> | undefined;

/** The package's own loader needs a browser and downloads the model, so only the ONNX files that it ships are used. */
function resolveModelPath(fileName: string): string {
  const modelPath = createRequire(import.meta.url)
    .resolve.paths(MODEL_PACKAGE)
    ?.map((directory) => path.join(directory, MODEL_PACKAGE, MODEL_DIRECTORY, fileName))
    .find(existsSync);
  if (!modelPath) throw new Error(`${MODEL_PACKAGE} is not installed or has no ${fileName}`);
  return modelPath;
}

async function createSpeechModel(): Promise<SpeechModel> {
  const runtime = await loadOnnxRuntime();
  const createSession = (fileName: string): Promise<InferenceSession> =>
    runtime.InferenceSession.create(resolveModelPath(fileName), SESSION_OPTIONS);
  return {
    runtime,
    encoder: await createSession('encoder_model.onnx'),
    decoder: await createSession('decoder_model_merged.onnx'),
  };
}

function getOutput(outputs: Tensors, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The speech model has no output named ${name}`);
  return tensor;
}

function getRow(tensor: Tensor, rowIndex: number): Float32Array {
  const rowLength = tensor.size / (tensor.dims[0] ?? 1);
  // The model declares all its outputs as float32.
  return (tensor.data as Float32Array).subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
}

function selectRows({ runtime }: SpeechModel, tensor: Tensor, continuations: readonly Continuation[]): Tensor {
  const rowLength = getRow(tensor, 0).length;
  const data = new Float32Array(continuations.length * rowLength);
  continuations.forEach(({ rowIndex }, index) => data.set(getRow(tensor, rowIndex), index * rowLength));
  return new runtime.Tensor('float32', data, [continuations.length, ...tensor.dims.slice(1)]);
}

async function runDecoder(model: SpeechModel, inputs: Tensors, tokenIds: number[]): Promise<DecoderState> {
  const isFirstStep = tokenIds[0] === START_TOKEN_ID;
  const outputs = await model.decoder.run({
    ...inputs,
    input_ids: new model.runtime.Tensor('int64', tokenIds, [tokenIds.length, 1]),
    use_cache_branch: new model.runtime.Tensor('bool', [!isFirstStep]),
  });

  const advance = (continuations: readonly Continuation[]): Promise<DecoderState> => {
    const nextInputs = Object.entries(inputs).map(([name, input]) => {
      // The other inputs depend only on the audio: they are equal in all rows, and only the first step computes them.
      const dependsOnTokens = name.includes('.decoder.');
      const isUpdated = dependsOnTokens || (isFirstStep && name.startsWith(CACHE_INPUT_PREFIX));
      const tensor = isUpdated ? getOutput(outputs, name.replace(CACHE_INPUT_PREFIX, 'present')) : input;
      const isReusable = !dependsOnTokens && tensor.dims[0] === continuations.length;
      return [name, isReusable ? tensor : selectRows(model, tensor, continuations)] as const;
    });
    return runDecoder(
      model,
      Object.fromEntries(nextInputs),
      continuations.map(({ tokenId }) => tokenId)
    );
  };
  const logits = getOutput(outputs, 'logits');
  return { logits: tokenIds.map((_, rowIndex) => getRow(logits, rowIndex)), advance };
}

/** Encodes 16 kHz `samples` with Moonshine tiny, which loads on first use, and returns the decoder's first state. */
export async function startDecoding(samples: Float32Array): Promise<DecoderState> {
  modelPromise ??= createSpeechModel();
  const model = await modelPromise;
  const { runtime, encoder, decoder } = model;

  const outputs = await encoder.run({ input_values: new runtime.Tensor('float32', samples, [1, samples.length]) });
  const emptyCache = decoder.inputNames
    .filter((name) => name.startsWith(CACHE_INPUT_PREFIX))
    .map((name) => [name, new runtime.Tensor('float32', [], EMPTY_CACHE_SHAPE)] as const);
  const inputs = { ...Object.fromEntries(emptyCache), encoder_hidden_states: getOutput(outputs, 'last_hidden_state') };
  return runDecoder(model, inputs, [START_TOKEN_ID]);
}
