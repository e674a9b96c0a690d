import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import {
  DRAFT_PHOTO_PREFIX,
  type DeviceStore,
} from '@item-sharing/shared/services';

// The default store is localStorage, whose 5 MB could not hold a draft's photos. A named one is IndexedDB.
const photoStore = createAsyncStorage('draft-photos');
const storeOf = (key: string): DeviceStore =>
  key.includes(DRAFT_PHOTO_PREFIX) ? photoStore : AsyncStorage;

export const DEVICE_STORE: DeviceStore = {
  getItem: key => storeOf(key).getItem(key),
  setItem: (key, value) => storeOf(key).setItem(key, value),
  removeItem: key => storeOf(key).removeItem(key),
  getAllKeys: async () => [
    ...(await AsyncStorage.getAllKeys()),
    ...(await photoStore.getAllKeys()),
  ],
};
