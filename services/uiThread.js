/** Values and calls that cross between the UI thread, where gestures run, and React's. */
export { useSharedValue } from 'react-native-reanimated';
export { scheduleOnRN } from 'react-native-worklets';
