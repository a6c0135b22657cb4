import { toByteArray } from 'base64-js';
import type { FilePart, FilePartRequest } from '@/types/filePageProtocol';
import { postToHost, subscribeToHost } from './hostChannel';

export interface ReceivedFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Pulls the file of the FilePage that shows this page. */
export function receiveFile(): Promise<ReceivedFile> {
  return new Promise((resolve) => {
    let bytes: ReceivedFile['bytes'] | undefined;
    let offset = 0;
    const requestPart = (): void => postToHost<FilePartRequest>({ type: 'requestFilePart', offset });
    subscribeToHost<FilePart>((message) => {
      if (message.type !== 'filePart' || message.offset !== offset) return;
      const part = toByteArray(message.base64);
      bytes ??= new Uint8Array(message.totalBytes);
      bytes.set(part, offset);
      offset += part.length;
      if (offset < bytes.length) requestPart();
      else resolve({ fileName: message.fileName, bytes });
    });
    requestPart();
  });
}
