import '../global.css';
import { createPhoneDevice } from '@/device/phoneDevice';
import { startApp } from '@/start';
import { fakeAddressSearch } from './standIns/addressSearch';
import { createDevBilling } from './standIns/billing';

// The real phone, except that Pro needs no store account.
const device = createPhoneDevice();
startApp({
  ...device,
  billing: createDevBilling(device.preferences),
  addressSearch: fakeAddressSearch,
});
