/** Runs the Expo CLI with no calls to Expo's servers, on any operating system. */
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
require('expo/bin/cli');
