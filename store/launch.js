import { create } from 'zustand';

import { purgeOldTombstones } from '../rules/tombstones';
import { onForegroundChange } from '../services/foreground';
import { NewerFormatError, listSetAside } from '../services/storage';
import { runClock } from './clock';
import { loadDevice } from './device';
import { loadPeers } from './peers';
import { loadPreferences } from './preferences';
import { keepReminders, loadScheduled } from './reminderKeeper';
import { followOtherWindows, loadTables } from './saving';
import { resumeSync } from './syncStarter';
import { changeTasks, loadTasks, useTaskTable } from './tasks';

/**
 * `status` is 'loading', 'ready', 'unreadable' (the store gave an error) or 'newer' (a later
 * version wrote it). `unreadable` counts the values that were set aside.
 */
export const useLaunch = create(() => ({ status: 'loading', unreadable: 0 }));

export async function openData() {
  try {
    await loadTables([loadDevice, loadPreferences, loadPeers, loadScheduled, loadTasks]);
    useLaunch.setState({ status: 'ready', unreadable: (await listSetAside()).length });
  } catch (error) {
    useLaunch.setState({ status: error instanceof NewerFormatError ? 'newer' : 'unreadable' });
  }
}

function tidyUp() {
  if (useTaskTable.getState().tasks.size > 0) changeTasks(purgeOldTombstones);
}

/** Starts what runs for as long as the data is open, and returns a way to stop it. */
export function runUpkeep() {
  tidyUp();
  const stops = [
    runClock(),
    followOtherWindows(),
    keepReminders(),
    resumeSync(),
    onForegroundChange((inFront) => inFront && tidyUp()),
  ];
  return () => stops.forEach((stop) => stop());
}
