export const PROTOCOL_VERSION = 1;

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 2 * 60_000;
export const CODE_ATTEMPTS = 5;

export const SILENCE_MS = 15_000;
export const SEARCH_MS = 30_000;

export const MAX_FRAME_BYTES = 512 * 1024;
export const MAX_EXCHANGE_BYTES = 256 * 1024 * 1024;
export const MAX_EXCHANGE_ROWS = 200_000;
export const MAX_OPEN_CONNECTIONS = 8;
export const MAX_DEVICE_NAME = 40;

/** Why a pairing or an exchange failed; each has its words in the locale file. */
export const FAULTS = [
  'notFound',
  'unreachable',
  'network',
  'silence',
  'closed',
  'badSignature',
  'unpaired',
  'replayed',
  'tooLarge',
  'malformed',
  'invalidTask',
  'peerIsNewer',
  'peerIsOlder',
  'noCode',
  'wrongCode',
  'cannotSave',
  'peerCannotSave',
  'unexpected',
];
