/** The app's server, which is set when the app is built. */

export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build again");
  return url.replace(/\/$/, "");
}
