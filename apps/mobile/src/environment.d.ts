/** The settings that Expo writes into the app when it is built. */

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };
