import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';
// The background check for notifications runs while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshCredential = {
  isCookie: false,
  read: async (): Promise<string | undefined> =>
    (await SecureStore.getItemAsync(KEY, options)) ?? '',
  keep: (token: string | undefined) =>
    token
      ? SecureStore.setItemAsync(KEY, token, options)
      : SecureStore.deleteItemAsync(KEY, options),
};
