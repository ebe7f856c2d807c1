// The package's own Jest mocks return zeros and undefined; these are real.
import { randomUUID as nodeUUID, webcrypto } from 'node:crypto';

export const randomUUID = () => nodeUUID();
export const getRandomValues = (array) => webcrypto.getRandomValues(array);
