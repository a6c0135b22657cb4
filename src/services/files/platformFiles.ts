import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { type FileService, type OutputFile, sanitizeFileName } from './FileService';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, 'exports', sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for await (const part of content instanceof Uint8Array ? [content] : content) handle.writeBytes(part);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function createFileService(): FileService {
  return {
    async pickFiles({ allowMultiple = false } = {}) {
      const { assets } = await getDocumentAsync({ multiple: allowMultiple, copyToCacheDirectory: true });
      return (assets ?? []).map(({ name, uri }) => {
        const file = new File(uri);
        return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
      });
    },
    shareFile,
    async printDocument({ title, html }) {
      const pdfFile = new File((await printToFileAsync({ html, ...A4_SIZE_POINTS })).uri);
      const content = await pdfFile.bytes();
      pdfFile.delete();
      await shareFile({ name: `${title}.pdf`, mimeType: 'application/pdf', content });
    },
  };
}
