/**
 * LocalLink over Bonjour and TCP. Importing it throws without the native modules, so check
 * `canSync` first. A connection has `send(bytes)`, `onMessage(handler)`, `onClose(handler)` and
 * `close()`.
 */
import { browse, publish } from './bonjour';
import { dial, listen } from './tcp';

export const localLink = {
  /** Takes connections under `name` until the returned function is called. */
  advertise(name, { id, onConnection, onPort, onError }) {
    let unpublish;
    const stopListening = listen({
      onConnection,
      onError,
      onPort(port) {
        unpublish = publish({ id, name, port });
        onPort(port);
      },
    });
    return () => {
      unpublish?.();
      stopListening();
    };
  },

  /** Reports `[{ id, name, hosts, port }]` to `onChange` until the returned function is called. */
  discover: browse,

  connect: ({ hosts, port }) => dial(hosts, port),
};
