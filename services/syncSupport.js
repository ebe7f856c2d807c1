import { NativeModules } from 'react-native';

/** False in Expo Go, which lacks both native modules. */
export const canSync = Boolean(NativeModules.TcpSockets && NativeModules.RNZeroconf);
