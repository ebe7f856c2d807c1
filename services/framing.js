import { MAX_FRAME_BYTES } from '../constants/sync';
import { demand } from '../utils/syncFault';

const HEADER_BYTES = 4;

/** A message as it goes on the wire: its length, big-endian, then its bytes. */
export function frame(message) {
  const framed = new Uint8Array(HEADER_BYTES + message.length);
  new DataView(framed.buffer).setUint32(0, message.length);
  framed.set(message, HEADER_BYTES);
  return framed;
}

/**
 * Returns a function that takes bytes however the network split them, and calls `onMessage` with
 * each whole message. It throws a SyncFault at a length that no peer of ours would send.
 */
export function createFrameReader(onMessage) {
  const header = new Uint8Array(HEADER_BYTES);
  let target = header;
  let filled = 0;

  return (chunk) => {
    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + target.length - filled);
      target.set(part, filled);
      offset += part.length;
      filled += part.length;
      if (filled < target.length) return;

      filled = 0;
      if (target === header) {
        const length = new DataView(header.buffer).getUint32(0);
        demand(length > 0);
        demand(length <= MAX_FRAME_BYTES, 'tooLarge');
        target = new Uint8Array(length);
      } else {
        const message = target;
        target = header;
        onMessage(message);
      }
    }
  };
}
