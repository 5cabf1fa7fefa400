/** The development server as seen from the Android emulator and the iOS simulator. */
const DEFAULT_DEBUG_URLS = {
  android: 'http://10.0.2.2:8000',
  ios: 'http://localhost:8000',
};

/**
 * Returns the server's address. A release build accepts only HTTPS, because
 * every request carries the session token.
 */
const resolveApiBaseUrl = ({configuredUrl, isDebugBuild, platform}) => {
  if (isDebugBuild) {
    return configuredUrl || DEFAULT_DEBUG_URLS[platform];
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must be an https:// URL in a release build, got ${configuredUrl}`,
    );
  }
  return configuredUrl;
};

export default resolveApiBaseUrl;
