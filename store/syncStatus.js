import { create } from 'zustand';

/**
 * What the sync screen shows:
 *   status   null, or { phase, percent?, reason? } where phase is 'searching', 'pairing',
 *            'syncing', 'upToDate' or 'failed'
 *   nearby   the other devices found, as LocalLink gives them
 *   offer    null, or the { code, expiresAt, attemptsLeft } on show
 *   port     where this device listens, while it does
 */
export const useSyncStatus = create(() => ({ status: null, nearby: [], offer: null, port: null }));

export const showPhase = (phase, details) =>
  useSyncStatus.setState({ status: { phase, ...details } });

export const showFailure = (reason) => showPhase('failed', { reason });
