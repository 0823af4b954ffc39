import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted. Customer data goes through services/encryptedStorage.js. */
export const storage = {
  getItem: (name) => AsyncStorage.getItem(name),
  setItem: (name, value) => AsyncStorage.setItem(name, value),
  removeItem: (name) => AsyncStorage.removeItem(name),
};
