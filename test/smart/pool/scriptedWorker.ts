import { InputError } from '@/server/smart/common/InputError';
import { startWorker } from '@/server/smart/pool/startWorker';

const ALLOCATION_BYTES = 600 * 1024 ** 2;

function blockThread() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

/** The request's `text` selects a command, and the result's `transcript` carries its output. */
const COMMANDS: Record<string, (file?: Uint8Array) => unknown> = {
  getPid: () => process.pid,
  getSecret: () => process.env.SERVER_SECRET,
  describeFile: (file) => `${file instanceof Uint8Array} ${file?.join()}`,
  crash: () => process.kill(process.pid, 'SIGKILL'),
  block: blockThread,
  allocate: () => {
    const buffer = Buffer.alloc(ALLOCATION_BYTES, 1);
    blockThread();
    return buffer.length;
  },
  throwInputError: () => {
    throw new InputError('no_table', 'file has no table');
  },
  throwTypeError: () => {
    throw new TypeError('parser defect');
  },
};

startWorker(async ({ text = '', file }) => ({ drafts: [], skipped: [], transcript: String(COMMANDS[text]?.(file)) }));
