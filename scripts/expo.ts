export const EXPO_CLI = require.resolve('expo/bin/cli');

/** The project uses none of Expo's services, so the CLI has no need to call them. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
