import Constants from 'expo-constants';

/** In development, the machine that serves the bundle also runs the server. */
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? `http://${developmentHost}:4000`;
