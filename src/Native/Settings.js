// The default store is the one that excludes itself from iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { runWrite } from './FileErrors';

export const settings = {
  // On Android the store is a database, and opening it can need free space.
  getItem: key => runWrite([], () => AsyncStorage.getItem(key)),
  setItem: (key, value) => runWrite([], () => AsyncStorage.setItem(key, value)),
  removeItems: keys => AsyncStorage.removeMany(keys),
};
