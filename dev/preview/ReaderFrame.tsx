import { useEffect, useRef } from 'react';
import { html } from '../../build/readerPage.json';
import type { ReaderFrameProps } from '../../src/api/reader';

const WEB_VIEW_BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: json => parent.postMessage(json, '*') };
</script>`;

/** The phone's own reader page, in a frame where the phone has a web view. */
export function ReaderFrame({ onMessage }: ReaderFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>) {
      const page = frame.current?.contentWindow;
      if (page && source === page) onMessage(data, json => page.postMessage(json, '*'));
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return <iframe ref={frame} hidden sandbox="allow-scripts" srcDoc={html + WEB_VIEW_BRIDGE} />;
}
