import { newDeviceId } from '../services/ids';
import { createSavedRecord } from './savedRecord';

const isTextOrNull = (value) => value === null || typeof value === 'string';

/** `name` stays null until the user or the sync screen picks one. */
export const { useRecord: useDevice, save: saveDevice } = createSavedRecord(
  'device',
  () => ({ id: null, name: null }),
  { id: isTextOrNull, name: isTextOrNull }
);

/** This device's id, which is made and saved on first use. */
export function ownDeviceId() {
  if (!useDevice.getState().id) saveDevice({ id: newDeviceId() });
  return useDevice.getState().id;
}
