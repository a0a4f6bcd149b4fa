import { useEffect, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '@/types/place.types';

export function PhoneWebPage({ html, message, onMessage }: WebPageProps) {
  const view = useRef<WebView>(null);

  useEffect(() => {
    if (message !== null) view.current?.postMessage(message);
  }, [message]);

  return (
    <WebView
      ref={view}
      source={{ html }}
      // OpenStreetMap's tile policy asks an app to name itself.
      userAgent="Awhile (app.awhile)"
      // A URL outside this list would open in the browser without reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      nestedScrollEnabled
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
    />
  );
}
