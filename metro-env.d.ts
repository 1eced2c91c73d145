// Declares `require.context` and CSS imports. Expo generates expo-env.d.ts only once Metro has run.
/// <reference types="expo/types" />
