import Config from 'react-native-config';

/** The server's address, compiled in from config/debug.env or config/release.env. */
export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not in the build configuration. Set it in config/ and rebuild the app.',
    );
  }
  return Config.API_URL;
}
