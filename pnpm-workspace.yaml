packages:
  - apps/*
  - packages/*
  - bench
  - dev
  - test

# Versions that more than one package uses.
catalog:
  "@electric-sql/pglite": 0.6.4
  "@expo/vector-icons": 15.1.1
  "@gorhom/bottom-sheet": 5.2.14
  "@playwright/test": 1.66.1
  "@types/express": ^5.0.0
  "@types/node": ^20.19.0
  "@types/pg": ^8.15.0
  "@types/react": ~19.2.0
  axios: 1.23.0
  drizzle-orm: 0.45.4
  express: 5.3.0
  fast-check: 4.11.1
  pg: 8.23.1
  react: 19.2.3
  react-native: 0.86.3
  react-native-dropdown-picker: 5.4.6
  react-native-gesture-handler: 2.32.0
  react-native-paper: 5.15.4
  react-native-reanimated: 4.5.1
  react-native-safe-area-context: 5.7.0
  react-native-svg: 15.15.4
  react-native-worklets: 0.10.1
  smtp-server: 3.23.8
  socket.io-client: 4.8.4
  tsx: 4.23.18
  vitest: 4.1.12
  zod: 4.7.3
