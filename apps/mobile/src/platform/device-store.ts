import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStore } from '@item-sharing/shared/services';

export const DEVICE_STORE: DeviceStore = AsyncStorage;
