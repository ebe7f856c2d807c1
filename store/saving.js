import { markChange, onOutsideChange, takeOutsideChange } from '../services/otherWindows';
import { listKeys, removeKeys } from '../services/storage';
import { t } from '../utils/i18n';
import { notify } from './toasts';

const loaders = [];
let lastTurn = Promise.resolve();

/** Registers a function that reads one table from storage into its store. */
export const registerLoader = (load) => loaders.push(load);

async function runLoaders() {
  for (const load of loaders) await load();
}

/** Storage jobs run one at a time, in the order asked for. */
export function inTurn(job) {
  const turn = lastTurn.then(job);
  lastTurn = turn.catch(() => {});
  return turn;
}

export const loadTables = () =>
  inTurn(() => {
    takeOutsideChange();
    return runLoaders();
  });

const catchUp = () => takeOutsideChange() && runLoaders();

/** A table that fails to reload here fails again, with a message, at the next write. */
export const followOtherWindows = () => onOutsideChange(() => inTurn(catchUp).catch(() => {}));

/** Runs a write on top of the latest stored data. Resolves to whether it was saved. */
export const saveInTurn = (write, rollBack) =>
  inTurn(async () => {
    try {
      await catchUp();
      const saved = (await write()) !== false;
      markChange();
      return saved;
    } catch {
      rollBack?.();
      notify(t('storage.saveFailed'));
      return false;
    }
  });

/** Empties every table and reloads the stores as on a fresh install. */
export const eraseTables = () =>
  saveInTurn(async () => {
    await removeKeys(await listKeys());
    await runLoaders();
  });
