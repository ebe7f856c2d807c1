/** Installs, builds the web app, serves it on this computer only, and opens it. */
const { spawn } = require('node:child_process');
const { createServer } = require('node:http');

const { installIfNeeded, run } = require('./steps');

// A browser keeps tasks by address, so the port must not change from run to run.
const port = Number(process.env.PORT ?? 8090);
const url = `http://localhost:${port}/`;
const OPENERS = { darwin: 'open', win32: 'explorer' };

installIfNeeded();
run('npm run build:web');

createServer(require('sirv')('dist', { dev: true }))
  .on('error', (error) => {
    console.error(`Cannot serve on port ${port} (${error.code}). Free it, or set PORT.`);
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () => {
    console.log(`\nThe app is at ${url} (Ctrl+C stops it).`);
    // With no browser to open, the address above is enough.
    spawn(OPENERS[process.platform] ?? 'xdg-open', [url], { stdio: 'ignore' }).on(
      'error',
      () => {}
    );
  });
