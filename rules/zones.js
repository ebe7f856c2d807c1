export const ZONES = ['do', 'schedule', 'delegate', 'eliminate'];

export function zoneFor({ urgent, important }) {
  if (important) return urgent ? 'do' : 'schedule';
  return urgent ? 'delegate' : 'eliminate';
}

export const traitsOf = (zone) => ({
  urgent: zone === 'do' || zone === 'delegate',
  important: zone === 'do' || zone === 'schedule',
});

/** Where a task of this zone belongs once it turns urgent. */
export const urgentZoneFor = (zone) => zoneFor({ ...traitsOf(zone), urgent: true });

export const mapZones = (valueOf) => Object.fromEntries(ZONES.map((zone) => [zone, valueOf(zone)]));
