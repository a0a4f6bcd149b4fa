import type { AddressSearch } from '@/types/place.types';

export const fakeAddressSearch: AddressSearch = {
  search: async () => [
    { name: 'Brandenburg Gate', lat: 52.5163, lng: 13.3777 },
    { name: 'Museum Island', lat: 52.5212, lng: 13.3969 },
    { name: 'Tempelhof Field', lat: 52.4733, lng: 13.4033 },
  ],
};
