import Zeroconf from 'react-native-zeroconf';

// Bare words: the native code makes them "_quadtasks._tcp".
const SERVICE = ['quadtasks', 'tcp', 'local.'];
// Android scans can stall without a word.
const RESCAN_MS = 20_000;
const RESTART_PAUSE_MS = 500;
const MAX_TXT_CHARS = 200;

const zeroconf = new Zeroconf();

/** iOS reads TXT values as ASCII, and each holds at most 255 bytes. */
function encodeName(name) {
  const letters = [...name];
  const encoded = () => encodeURIComponent(JSON.stringify(letters.join('')));
  while (encoded().length > MAX_TXT_CHARS) letters.pop();
  return encoded();
}

function decodeName(encoded) {
  try {
    return String(JSON.parse(decodeURIComponent(encoded)));
  } catch {
    return null;
  }
}

/** Announces this device until the returned function is called. */
export function publish({ id, name, port }) {
  // The port makes it a new name each time, so peers that cached the last one resolve it again.
  const serviceName = `${id}-${port}`;
  let finalName = serviceName;
  let isStopped = false;
  // A clash renames the service, and Android unpublishes only by the final name.
  function onPublished(service) {
    if (!service.name.startsWith(serviceName)) return;
    zeroconf.removeListener('published', onPublished);
    finalName = service.name;
    if (isStopped) zeroconf.unpublishService(finalName);
  }
  zeroconf.on('published', onPublished);
  zeroconf.publishService(...SERVICE, serviceName, port, { id, name: encodeName(name) });
  return () => {
    isStopped = true;
    zeroconf.unpublishService(finalName);
  };
}

function deviceOf({ txt, addresses = [], port }) {
  const name = decodeName(txt?.name);
  if (!txt?.id || !name) return null;
  // IPv6 addresses arrive without their scope and often cannot be reached.
  const hosts = [...addresses].sort((a, b) => a.includes(':') - b.includes(':'));
  return { id: txt.id, name, hosts, port };
}

/** Calls `onChange` with the devices in reach, this one included, until stopped. */
export function browse({ onChange, onError }) {
  const found = new Map();
  const listeners = {
    resolved(service) {
      const device = deviceOf(service);
      if (!device) return;
      found.delete(service.name);
      found.set(service.name, device);
      onChange([...found.values()]);
    },
    remove: (serviceName) => found.delete(serviceName) && onChange([...found.values()]),
    error: onError,
  };
  const eachListener = (method) =>
    Object.entries(listeners).forEach(([event, listener]) => zeroconf[method](event, listener));

  let timer;
  function scan() {
    zeroconf.scan(...SERVICE);
    timer = setTimeout(() => {
      zeroconf.stop();
      timer = setTimeout(scan, RESTART_PAUSE_MS);
    }, RESCAN_MS);
  }

  eachListener('on');
  scan();
  return () => {
    clearTimeout(timer);
    eachListener('removeListener');
    zeroconf.stop();
  };
}
