import { sum } from '@/rules/numbers';

import { disk } from './android-storage';

/** The files of the in-memory expo-file-system mock, as buffers by URI. */
export const files = new Map();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { document: 'file:///document', cache: 'file:///cache' };

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri).length;
  }
  write(content, options) {
    // Shares the failure injection of the AsyncStorage mock.
    if (disk.failsToWrite(this.uri)) throw new Error(`Write failed: ${this.uri}`);
    files.set(this.uri, Buffer.from(content, options?.encoding));
  }
  delete() {
    files.delete(this.uri);
  }
  async move(target) {
    files.set(target.uri, files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  async base64() {
    return files.get(this.uri).toString('base64');
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
  async bytes() {
    return new Uint8Array(files.get(this.uri));
  }
}

export class Directory {
  exists = true;
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get size() {
    return sum(this.list().map(({ size }) => size));
  }
  create() {}
  delete() {
    this.list().forEach((file) => file.delete());
  }
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
