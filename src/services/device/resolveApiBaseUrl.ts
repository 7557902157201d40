const DEV_API_PORT = 8000;

/**
 * Returns the API's address. `bundlerHost` is the `host:port` of the Metro server that served the
 * bundle; a release build has none, so it needs `configuredUrl` and refuses cleartext.
 */
export function resolveApiBaseUrl(configuredUrl?: string, bundlerHost?: string): string {
  const url = configuredUrl?.replace(/\/$/, "");
  if (bundlerHost) return url || `http://${bundlerHost.replace(/:\d+$/, "")}:${DEV_API_PORT}`;
  if (!url?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL=${url}: a release build needs an https URL`);
  }
  return url;
}
