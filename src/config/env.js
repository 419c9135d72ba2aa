import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8080;

const { extra, hostUri, scheme, version } = Constants.expoConfig;

/** A development build looks for the server on the machine that serves its bundle. */
function getDevelopmentApiUrl() {
  const { hostname } = new URL(`http://${hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

/** The settings that app.config.js embeds in the build. */
export const config = {
  apiUrl: extra.apiUrl ?? getDevelopmentApiUrl(),
  redirectUri: `${scheme}:/auth`,
  scheme,
  mapboxToken: extra.mapboxToken ?? null,
  productId: extra.productId,
  isCrashReportingConfigured: extra.isCrashReportingConfigured,
  version,
};
