import { getRandomValues, randomUUID } from 'expo-crypto';

export const newTaskId = () => randomUUID();

/** Short, because every stamp carries it. A UUID's last twelve digits are all random. */
export const newDeviceId = () => `d-${randomUUID().slice(-12)}`;

// Not getRandomBytes, which falls back to Math.random in development.
export const randomBytes = (length) => getRandomValues(new Uint8Array(length));
