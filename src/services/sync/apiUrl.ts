const DEVELOPMENT_SERVER_PORT = 5050;

/**
 * Returns `configuredUrl`, or else the development server on the machine at `bundlerHost`
 * ("192.0.2.7:8081"). Returns undefined in a release build that was made without a server.
 */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  bundlerHost: string | undefined,
): string | undefined {
  if (configuredUrl) return configuredUrl;
  return (
    bundlerHost && `http://${new URL(`http://${bundlerHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`
  );
}
