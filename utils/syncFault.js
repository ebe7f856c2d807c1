/** Ends a pairing or an exchange. `reason` is one of FAULTS in constants/sync. */
export class SyncFault extends Error {
  constructor(reason) {
    super(`Sync failed: ${reason}`);
    this.reason = reason;
  }
}

export function demand(condition, reason = 'malformed') {
  if (!condition) throw new SyncFault(reason);
}

export const reasonOf = (error) => error?.reason ?? 'unexpected';
