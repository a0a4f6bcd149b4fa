import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '@/device/network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('a reachability of %s counts as online: %s', async (isInternetReachable, isOnline) => {
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable });

  expect(await network.isOnline()).toBe(isOnline);
});

test('going offline reaches the listener', () => {
  const listener = jest.fn();
  network.onChange(listener);

  addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('a listener can be stopped', () => {
  network.onChange(() => {})();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});
