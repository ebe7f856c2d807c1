/** Files by URI; a folder's value is null. */
export const entries = new Map();

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of entries.keys()) if (uri.startsWith(this.uri)) entries.delete(uri);
  }
}

export class Directory extends Entry {
  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    entries.set(this.uri, null);
  }
}

export class File extends Entry {
  get size() {
    return entries.get(this.uri).length;
  }

  write(text) {
    if (!entries.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
    entries.set(this.uri, Buffer.from(text));
  }

  async bytes() {
    return new Uint8Array(entries.get(this.uri));
  }
}
