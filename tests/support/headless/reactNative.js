/** The little of React Native that the stores touch, for running them in plain Node. */
export const Platform = { OS: 'android', Version: 30 };
export const NativeModules = { TcpSockets: {}, RNZeroconf: {} };
export const AppState = { addEventListener: () => ({ remove() {} }) };
export const AccessibilityInfo = { announceForAccessibility() {} };
export const Alert = {};
export const Linking = {};
