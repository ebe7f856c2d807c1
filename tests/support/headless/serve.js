/** Answers the parent process's calls to `commands`. */
export function serve(commands) {
  process.on('message', async ({ id, name, args }) =>
    process.send({ id, result: await commands[name](...args) })
  );
  process.on('disconnect', () => process.exit());
}
