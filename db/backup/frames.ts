import { strFromU8, strToU8 } from 'fflate';

import { BackupFileError } from '@/core/backup';

// The container of a backup: a header line, then frames that each carry a checksum. See docs/backup.md.

/** Increase it whenever a record kind or field is added, so that an older app refuses the file instead of losing data. */
const FORMAT_VERSION = 1;
const FILE_HEADER = `DREAMWARD BACKUP ${String(FORMAT_VERSION).padStart(4, '0')}\n`;
const FILE_HEADER_PATTERN = /^DREAMWARD BACKUP (\d{4})\n$/;

const FRAME_HEADER_PATTERN = /^([a-z ]{8}) (\d{10}) ([0-9a-f]{64})\n$/;
const FRAME_HEADER_BYTES = 85;

export const MAX_PAYLOAD_BYTES = 32 * 1024 * 1024;

type FrameType = 'manifest' | 'records' | 'photo';

interface Frame {
  payload: Uint8Array;
  /** The SHA-256 of `payload` in lowercase hexadecimal. */
  checksum: string;
}

interface BackupStream {
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface BackupOutput extends BackupStream {
  writeBytes(chunk: Uint8Array): void;
}

export interface ReadableFile {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface BackupInput extends BackupStream {
  file: ReadableFile;
}

export function writeFileHeader(output: BackupOutput): void {
  output.writeBytes(strToU8(FILE_HEADER));
}

export async function writeFrame(output: BackupOutput, type: FrameType, payload: Uint8Array): Promise<void> {
  const checksum = await output.computeSha256(payload);
  output.writeBytes(strToU8(`${type.padEnd(8)} ${String(payload.length).padStart(10, '0')} ${checksum}\n`));
  output.writeBytes(payload);
}

async function verifyFileHeader(file: ReadableFile): Promise<void> {
  const version = FILE_HEADER_PATTERN.exec(strFromU8(await file.readBytes(0, FILE_HEADER.length), true))?.[1];
  if (version === undefined) throw new BackupFileError('notBackup', 'the file has no backup header');
  if (Number(version) > FORMAT_VERSION) {
    throw new BackupFileError('newerVersion', `format version ${version} is newer than ${FORMAT_VERSION}`);
  }
}

/** Reads and verifies one frame at a time. */
export class FrameReader {
  private offset = FILE_HEADER.length;

  private constructor(private readonly input: BackupInput) {}

  static async open(input: BackupInput): Promise<FrameReader> {
    await verifyFileHeader(input.file);
    return new FrameReader(input);
  }

  get isAtEnd(): boolean {
    return this.offset === this.input.file.size;
  }

  async readFrame(expectedType: FrameType): Promise<Frame> {
    const frameOffset = this.offset;
    const headerText = strFromU8(await this.readBytes(FRAME_HEADER_BYTES), true);
    const [, type, length, checksum] = FRAME_HEADER_PATTERN.exec(headerText) ?? [];
    if (type?.trim() !== expectedType || Number(length) > MAX_PAYLOAD_BYTES) {
      throw new BackupFileError('damaged', `expected a "${expectedType}" frame at offset ${frameOffset}`);
    }

    const payload = await this.readBytes(Number(length));
    if (checksum !== (await this.input.computeSha256(payload))) {
      throw new BackupFileError('damaged', `the frame at offset ${frameOffset} does not match its checksum`);
    }
    this.input.onProgress?.(this.offset / this.input.file.size);
    return { payload, checksum };
  }

  private async readBytes(length: number): Promise<Uint8Array> {
    const bytes = await this.input.file.readBytes(this.offset, length);
    if (bytes.length < length)
      throw new BackupFileError('truncated', `expected ${length} bytes at offset ${this.offset}`);
    this.offset += length;
    return bytes;
  }
}
