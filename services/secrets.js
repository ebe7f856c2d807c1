import * as SecureStore from 'expo-secure-store';

// The default would let a secret move to another phone with a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keyOf = (peerId) => `peer.${peerId}`;

export const storeSecret = (peerId, bytes) =>
  SecureStore.setItemAsync(keyOf(peerId), btoa(String.fromCharCode(...bytes)), OPTIONS);

/** Resolves to null if there is none, as can happen on Android after a reinstall. */
export async function readSecret(peerId) {
  const base64 = await SecureStore.getItemAsync(keyOf(peerId), OPTIONS);
  return base64 && Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}

export const deleteSecret = (peerId) => SecureStore.deleteItemAsync(keyOf(peerId), OPTIONS);
