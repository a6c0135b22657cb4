import type { UploadRequest } from './httpTransfer';

/** `fetch` reports no upload progress. */
export function sendUpload({ url, headers, bytes, signal, onProgress }: UploadRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
    request.onload = () => resolve(request.status);
    request.onerror = request.onabort = ({ type }) => reject(new Error(`PUT ended with event ${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(new Blob([bytes as BlobPart]));
  });
}
