import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the computer that served this bundle. */
export function getDevApiUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
