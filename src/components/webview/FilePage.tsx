import { fromByteArray } from 'base64-js';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import type { FilePart, FilePartRequest } from '@/types/filePageProtocol';
import { EmbeddedPage } from './EmbeddedPage';
import type { EmbeddedPageHandle, EmbeddedPageProps } from './embeddedPageProps';

/** 1 MiB of Base64. */
const PART_BYTES = 768 * 1024;
const MAX_RESTART_COUNT = 1;

interface FilePageProps<Command, PageEvent> extends Omit<EmbeddedPageProps<Command, PageEvent>, 'ref'> {
  fileName: string;
  bytes: Uint8Array;
  onTransferProgress?: (fraction: number) => void;
  /** The system has ended the page repeatedly, which a file that exhausts its memory would cause without end. */
  onCrash: () => void;
  ref?: Ref<EmbeddedPageHandle<Command>>;
}

function isPartRequest(event: { type: string }): event is FilePartRequest {
  return event.type === 'requestFilePart';
}

/** An EmbeddedPage that calls `receiveFile`. Mount a new one for each file, which also frees the last one's memory. */
export function FilePage<Command, PageEvent extends { type: string }>({
  fileName,
  bytes,
  onTransferProgress,
  onCrash,
  onMessage,
  ref,
  ...pageProps
}: FilePageProps<Command, PageEvent>): ReactElement {
  const pageRef = useRef<EmbeddedPageHandle<Command | FilePart>>(null);
  const restartCountRef = useRef(-1);
  useImperativeHandle(ref, () => ({ postMessage: (command) => pageRef.current?.postMessage(command) }), []);

  function handleMessage(event: PageEvent | FilePartRequest): void {
    if (!isPartRequest(event)) return onMessage(event);
    const { offset } = event;
    if (offset === 0) restartCountRef.current += 1;
    if (restartCountRef.current > MAX_RESTART_COUNT) return onCrash();
    const part = bytes.subarray(offset, offset + PART_BYTES);
    const base64 = fromByteArray(part);
    pageRef.current?.postMessage({ type: 'filePart', fileName, totalBytes: bytes.length, offset, base64 });
    onTransferProgress?.((offset + part.length) / bytes.length);
  }

  return <EmbeddedPage {...pageProps} ref={pageRef} onMessage={handleMessage} />;
}
