// The part of expo-file-system that saving and picking use, with the preconditions that its documentation states.

export const fileContents = new Map<string, Buffer>();

export const Paths = { cache: { uri: 'file:///cache' } };

class FileSystemEntry {
  readonly uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    fileContents.set(this.uri, Buffer.alloc(0));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of fileContents.keys()) if (uri.startsWith(this.uri)) fileContents.delete(uri);
  }
}

export class Directory extends FileSystemEntry {}

export class File extends FileSystemEntry {
  get size() {
    return fileContents.get(this.uri).length;
  }

  open() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const handle = {
      offset: 0,
      readBytes: (length: number) => new Uint8Array(getContent().subarray(handle.offset, handle.offset + length)),
      writeBytes: (bytes: Uint8Array) => fileContents.set(this.uri, Buffer.concat([getContent(), bytes])),
      close: () => (handle.offset = null),
    };
    const getContent = () => {
      if (handle.offset === null) throw new Error('file handle is closed');
      return fileContents.get(this.uri);
    };
    return handle;
  }
}
