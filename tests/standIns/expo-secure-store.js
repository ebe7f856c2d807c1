export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export async function setItemAsync(key, value, options) {
  if (typeof value !== 'string') throw new Error('Values must be strings');
  keychain.set(checked(key), { value, options });
}

export const getItemAsync = async (key) => keychain.get(checked(key))?.value ?? null;
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
