/** react-native-zeroconf 0.14, with a shared folder (BONJOUR_FOLDER) in place of the network. */
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

const POLL_MS = 20;

const fileOf = (name) => path.join(process.env.BONJOUR_FOLDER, `${name}.json`);
const typeOf = (type, protocol, domain) => `_${type}._${protocol}.${domain}`;

export default class Zeroconf extends EventEmitter {
  publishService(type, protocol, domain, wantedName, port, txt) {
    if (Object.values(txt).some((value) => !/^[ -~]{0,250}$/.test(value)))
      throw new Error('TXT must be short ASCII');
    // As after a name clash; and an IPv6 address comes first, without its scope.
    const name = `${wantedName} (2)`;
    const service = {
      name,
      port,
      txt,
      type: typeOf(type, protocol, domain),
      addresses: ['::1', '127.0.0.1'],
    };
    fs.writeFileSync(`${fileOf(name)}.part`, JSON.stringify(service));
    fs.renameSync(`${fileOf(name)}.part`, fileOf(name));
    setImmediate(() => this.emit('published', service));
  }

  unpublishService(name) {
    fs.rmSync(fileOf(name), { force: true });
  }

  // Nothing filters out the device's own service.
  scan(type, protocol, domain) {
    this.stop();
    let known = [];
    this.timer = setInterval(() => {
      const names = fs
        .readdirSync(process.env.BONJOUR_FOLDER)
        .filter((file) => file.endsWith('.json'))
        .map((file) => path.parse(file).name);
      for (const name of known) if (!names.includes(name)) this.emit('remove', name);
      for (const name of names.filter((other) => !known.includes(other))) {
        fs.readFile(fileOf(name), (gone, text) => {
          const service = !gone && JSON.parse(text);
          if (
            service.type === '_quadtasks._tcp.local.' &&
            service.type === typeOf(type, protocol, domain)
          )
            this.emit('resolved', service);
        });
      }
      known = names;
    }, POLL_MS);
  }

  stop() {
    clearInterval(this.timer);
  }
}
