/** Installs what is missing, a browser included, and runs every check. */
const { installIfNeeded, run } = require('./steps');

installIfNeeded();
run('node scripts/browser.js');
for (const script of ['lint', 'test:jest', 'build:web', 'test:browser']) {
  run(`npm run ${script}`);
}

// Hermes ships no compiler for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
run(`npm run build:phones${lacksCompiler ? ' -- --no-bytecode' : ''}`);
