import { type ReactElement, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { EmbeddedPageProps } from './embeddedPageProps';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** A bundled page in a sandbox with an opaque origin, so it cannot read the app's storage or document. */
export function EmbeddedPage<Command, PageEvent>({
  html,
  title,
  onMessage,
  ref,
  testID,
}: EmbeddedPageProps<Command, PageEvent>): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command), '*'),
    }),
    [],
  );
  const receiveMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frameRef.current?.contentWindow && typeof data === 'string') onMessage(JSON.parse(data));
  });
  useLayoutEffect(() => {
    const handleMessage = (event: MessageEvent): void => receiveMessage(event);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);
  return (
    <iframe
      ref={frameRef}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      data-testid={testID}
      style={FRAME_STYLE}
    />
  );
}
