import { useEffect, useRef } from 'react';
import type { WebPageProps } from '@/types/place.types';

const BRIDGE = `<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

export function BrowserWebPage({ html, message, onMessage }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const listener = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);

  useEffect(() => {
    if (message !== null) frame.current?.contentWindow?.postMessage(message, '*');
  }, [message]);

  const page = html.replace('<script>', `${BRIDGE}<script>`);
  return <iframe ref={frame} title="Map" srcDoc={page} style={{ flex: 1, border: 0 }} />;
}
