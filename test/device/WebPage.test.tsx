import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneWebPage } from '@/device/WebPage';

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function show(props = {}) {
  render(<PhoneWebPage html="<p>Map</p>" message={null} {...props} />, {
    createNodeMock: () => ({ postMessage: mockPostMessage }),
  });
  return screen.root;
}

beforeEach(() => mockPostMessage.mockClear());

test('the page loads from its text, with no address that could become a referrer', () => {
  expect(show().props.source).toEqual({ html: '<p>Map</p>' });
});

test('the tile server is told the app’s name', () => {
  expect(show().props.userAgent).toContain('Awhile');
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('the page may load %s: %s', (url, isAllowed) => {
  expect(show().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('nothing is posted to the page before there is a message', () => {
  show();

  expect(mockPostMessage).not.toHaveBeenCalled();
});

test('a message is posted to the page as it is', () => {
  show({ message: '{"label":"`</script>"}' });

  expect(mockPostMessage.mock.calls).toEqual([['{"label":"`</script>"}']]);
});

test('a message from the page reaches the app', () => {
  const onMessage = jest.fn();

  fireEvent(show({ onMessage }), 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});
