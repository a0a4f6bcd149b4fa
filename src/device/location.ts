import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { AddressSearch, Locator } from '@/types/place.types';

export const phoneLocator: Locator = {
  async isDenied() {
    // Android also says "denied" once "Only this time" has run out, and then it will ask again.
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    return !granted && !canAskAgain;
  },
  requestAccess: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getFix() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
  },
};

/** The phone's own geocoder. It gives no names, and looking one up would send a position. */
export const phoneAddressSearch: AddressSearch = {
  async search(text) {
    if (Platform.OS === 'android' && !(await Location.getForegroundPermissionsAsync()).granted) {
      return 'needsLocation';
    }
    try {
      const found = await Location.geocodeAsync(text);
      return found.map(({ latitude, longitude }) => ({
        name: text,
        lat: latitude,
        lng: longitude,
      }));
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_NO_GEOCODE') return 'noGeocoder';
      throw error;
    }
  },
};
