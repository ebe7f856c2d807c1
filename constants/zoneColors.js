/** The colours that a zone can take. Settings store a preset by its light ink. */
export const ZONE_PRESETS = [
  {
    name: 'red',
    light: { tint: '#FFE9E9', ink: '#9B2C2C' },
    dark: { tint: '#3D2426', ink: '#FFB3B0' },
  },
  {
    name: 'blue',
    light: { tint: '#EAF4FD', ink: '#1E5A8A' },
    dark: { tint: '#1E3044', ink: '#9CCBFA' },
  },
  {
    name: 'amber',
    light: { tint: '#FFF2E0', ink: '#8A5A00' },
    dark: { tint: '#3A2E1A', ink: '#F5C777' },
  },
  {
    name: 'grey',
    light: { tint: '#EFEFEF', ink: '#4A4A4A' },
    dark: { tint: '#303030', ink: '#CFCFCF' },
  },
  {
    name: 'green',
    light: { tint: '#E6F6EA', ink: '#216B3A' },
    dark: { tint: '#1F3627', ink: '#9BDDB0' },
  },
  {
    name: 'teal',
    light: { tint: '#E0F5F4', ink: '#0F6663' },
    dark: { tint: '#193637', ink: '#8ADAD5' },
  },
  {
    name: 'violet',
    light: { tint: '#F1ECFD', ink: '#5B3FA6' },
    dark: { tint: '#302A48', ink: '#C9B8FA' },
  },
  {
    name: 'pink',
    light: { tint: '#FDEAF4', ink: '#992B67' },
    dark: { tint: '#3D2434', ink: '#F7AFD6' },
  },
];

export const DEFAULT_ZONE_COLORS = {
  do: '#9B2C2C',
  schedule: '#1E5A8A',
  delegate: '#8A5A00',
  eliminate: '#4A4A4A',
};
