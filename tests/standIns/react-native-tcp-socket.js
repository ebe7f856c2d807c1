/** react-native-tcp-socket 6.4 over loopback, with the quirks of its Android side. */
import { EventEmitter } from 'node:events';
import net from 'node:net';

const LOOPBACK = '127.0.0.1';
// Just under Android's 16 KB and odd, so that reads end inside headers and characters.
const READ_BYTES = 16_383;

export const traffic = { bytes: 0, chunks: null };

function crashNatively(message) {
  setImmediate(() => {
    throw new Error(`Native crash: ${message}`);
  });
}

class Socket extends EventEmitter {
  pending = true;
  destroyed = false;

  constructor(raw) {
    super();
    this.raw = raw;
    raw.on('data', (data) => {
      for (let at = 0; at < data.length; at += READ_BYTES)
        this.emit('data', data.subarray(at, at + READ_BYTES));
    });
    raw.on('end', () => this.emit('end'));
    raw.on('close', () => !this.pending && this.emit('close'));
    // Errors are strings, and those of reading are never reported.
    raw.on('error', (error) => this.pending && this.emit('error', error.message));
  }

  setNoDelay(on) {
    this.raw.setNoDelay(on);
  }

  write(bytes, _, callback) {
    if (this.pending || this.destroyed) throw new Error('Socket is closed.');
    // Writes queue on a native thread; a close that gets there first drops them.
    setImmediate(() => {
      if (this.destroyed) return;
      traffic.bytes += bytes.length;
      traffic.chunks?.push(Buffer.from(bytes));
      this.raw.write(bytes, (error) => callback(error ? new Error(error.message) : undefined));
    });
  }

  destroy() {
    if (this.pending) return crashNatively('No socket with this id');
    this.destroyed = true;
    this.raw.destroy();
  }
}

class Server extends EventEmitter {
  listening = false;

  constructor(onConnection) {
    super();
    this.raw = net.createServer((raw) =>
      onConnection(Object.assign(new Socket(raw), { pending: false }))
    );
  }

  listen({ port }) {
    this.once('listening', () => (this.listening = true));
    this.raw.listen(port, LOOPBACK, () => this.emit('listening'));
  }

  address() {
    return this.raw.address();
  }

  close() {
    if (this.wasClosed) return crashNatively('No server socket with this id');
    if (!this.listening) return;
    this.listening = false;
    this.wasClosed = true;
    this.raw.close();
  }
}

export default {
  createServer: (onConnection) => new Server(onConnection),

  createConnection({ host, port }, onConnect) {
    const raw = new net.Socket();
    const socket = new Socket(raw);
    if (host !== LOOPBACK) raw.destroy(new Error('Network is unreachable'));
    else {
      raw.connect(port, LOOPBACK, () => {
        socket.pending = false;
        onConnect();
      });
    }
    return socket;
  },
};
