/** Runs a script that imports the app's or the tests' modules, which Node cannot load unbundled. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { buildSync } = require('esbuild');

const [entry, ...args] = process.argv.slice(2);
const outfile = path.join('.output', 'scripts', path.basename(entry));
buildSync({ entryPoints: [entry], outfile, bundle: true, platform: 'node', packages: 'external' });
process.exitCode =
  spawnSync(process.execPath, [outfile, ...args], { stdio: 'inherit' }).status ?? 1;
