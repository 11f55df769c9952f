import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { scratchFolder } from '../serverProcess';

/** expo-file-system's classes on a real folder. As on a phone, nothing is created over what exists. */
class Place {
  readonly uri: string;
  protected readonly path: string;

  constructor(parent: Place | string, name = '') {
    this.path = path.join(fileURLToPath(typeof parent === 'string' ? parent : parent.uri), name);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Place {
  create(): void {
    fs.mkdirSync(this.path);
  }
}

export class File extends Place {
  get size(): number {
    return fs.statSync(this.path).size;
  }

  create(): void {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.path, content);
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  move(target: File): void {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
    this.delete();
  }
}

export const Paths = { cache: new Directory(pathToFileURL(scratchFolder()).href) };
