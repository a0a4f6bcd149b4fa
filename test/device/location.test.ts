import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { phoneAddressSearch, phoneLocator } from '@/device/location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));

const library = jest.mocked(Location);

test('a found address is labelled with the typed text', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.geocodeAsync.mockResolvedValue([{ latitude: 52.5, longitude: 13.4 }]);

  expect(await phoneAddressSearch.search('Main Street')).toEqual([
    { name: 'Main Street', lat: 52.5, lng: 13.4 },
  ]);
});

test('only Android needs location permission to search', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  library.geocodeAsync.mockResolvedValue([]);

  expect(await phoneAddressSearch.search('Main Street')).toEqual(
    Platform.select({ android: 'needsLocation', ios: [] }),
  );
});

test.each([
  [true, false],
  [false, true],
])(
  'location that is not granted, with canAskAgain %s, is denied: %s',
  async (canAskAgain, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await phoneLocator.isDenied()).toBe(expected);
  },
);
