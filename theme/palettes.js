import { DEFAULT_ZONE_COLORS, ZONE_PRESETS } from '../constants/zoneColors';
import { mapZones } from '../rules/zones';

export const PALETTES = {
  light: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    quiet: '#F3F5F9',
    border: '#E0E4EE',
    outline: '#8A8F99',
    text: '#222222',
    secondary: '#6A6A6A',
    danger: '#C6381E',
    soon: '#9B2C2C',
    accent: '#366CD9',
    onAccent: '#FFFFFF',
    inverse: '#222222',
    onInverse: '#FFFFFF',
    inverseAccent: '#8FBEFF',
    knob: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.4)',
    ripple: 'rgba(0, 0, 0, 0.12)',
  },
  dark: {
    page: '#1A1A1A',
    card: '#222222',
    quiet: '#313131',
    border: '#3A3A3A',
    outline: '#7A7A7A',
    text: '#FFFFFF',
    secondary: '#AAAAAA',
    danger: '#FF8A80',
    soon: '#FFB3B0',
    accent: '#60A5FA',
    onAccent: '#10203A',
    inverse: '#F3F5F9',
    onInverse: '#222222',
    inverseAccent: '#1F55C4',
    knob: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
    ripple: 'rgba(255, 255, 255, 0.16)',
  },
};

const presetOf = (hex) => ZONE_PRESETS.find((preset) => preset.light.ink === hex);

/** Each zone's `{ tint, ink }` for a scheme and the stored choice of colours. */
export const zonePalette = (scheme, zoneColors) =>
  mapZones((zone) => (presetOf(zoneColors[zone]) ?? presetOf(DEFAULT_ZONE_COLORS[zone]))[scheme]);
