import { create } from 'axios';

/** What is on the device's disk, by address. */
export const disk = new Map<string, Buffer>();
const folders = new Set<string>();

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

class FileSystemFile {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  get exists() {
    return disk.has(this.uri);
  }
  validatePath() {}
  delete() {
    if (!disk.delete(this.uri)) throw new Error('path does not exist');
  }
  move(to: FileSystemFile) {
    if (!this.exists || to.exists) throw new Error('cannot move');
    disk.set(to.uri, disk.get(this.uri)!).delete(this.uri);
    this.uri = to.uri;
  }
}

class FileSystemDirectory {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  get exists() {
    return [...folders].some((folder) => folder.startsWith(this.uri));
  }
  validatePath() {}
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    folders.add(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('path does not exist');
    for (const entries of [disk, folders])
      for (const uri of [...entries.keys()]) if (uri.startsWith(this.uri)) entries.delete(uri);
  }
}

/** The native half of expo-file-system, refusing what its Swift and Kotlin refuse. The package's own JavaScript runs over it. */
export const nativeFileSystem = {
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  FileSystemFile,
  FileSystemDirectory,
  downloadFileAsync: jest.fn(
    async (url: string, to: FileSystemFile, options?: { headers?: Record<string, string>; idempotent?: boolean }) => {
      const { data } = await create().get<Buffer>(url, { headers: options?.headers, responseType: 'arraybuffer' });
      if (!folders.has(parentOf(to.uri)) || (to.exists && !options?.idempotent)) throw new Error('cannot write there');
      disk.set(to.uri, data);
      return to.uri;
    },
  ),
};
