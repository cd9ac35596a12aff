import Constants from 'expo-constants';
import { Platform } from 'react-native';

function serverUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string') return configured.replace(/\/$/, '');
  throw new Error('This app was built without SERVER_URL, the address of its server.');
}

export const apiUrl = `${serverUrl()}/api/v1`;
