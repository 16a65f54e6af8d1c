/** The web app's server: the one that served the page, unless the build names another. */

export function serverUrl(): string {
  return new URL(process.env.EXPO_PUBLIC_API_URL || location.href).origin;
}
