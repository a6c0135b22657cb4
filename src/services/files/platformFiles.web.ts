import { getDocumentAsync } from 'expo-document-picker';
import { toPickedFile } from './browserFile';
import { type FileService, sanitizeFileName } from './FileService';

const PRINT_FRAME_ID = 'print-frame';
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createFileService(): FileService {
  return {
    async pickFiles({ allowMultiple = false } = {}) {
      const { output } = await getDocumentAsync({ multiple: allowMultiple, base64: false });
      return Array.from(output ?? [], toPickedFile);
    },

    async shareFile({ name, mimeType, content }) {
      // The browser can page each Blob out to disk, which it cannot do with an array buffer.
      const blobs: Blob[] = [];
      for await (const part of content instanceof Uint8Array ? [content] : content) {
        blobs.push(new Blob([part as BlobPart]));
      }
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
      link.download = sanitizeFileName(name);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    },

    async printDocument({ title, renderVolumes }) {
      const [html] = renderVolumes(Infinity);
      document.getElementById(PRINT_FRAME_ID)?.remove();
      const frame = document.createElement('iframe');
      frame.id = PRINT_FRAME_ID;
      frame.title = title;
      frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
  };
}
