import { randomUUID } from 'expo-crypto';

export const newTaskId = () => randomUUID();

/** Short, because every stamp carries it. A UUID's last twelve digits are all random. */
export const newDeviceId = () => `d-${randomUUID().slice(-12)}`;
