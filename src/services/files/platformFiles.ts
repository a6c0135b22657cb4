import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { countUtf8Bytes } from '@/domain/text/utf8';
import { streamZip, type ZipEntry } from '@/domain/zip/streamZip';
import { type FileService, type OutputFile, sanitizeFileName } from './FileService';
import { MAX_PRINT_BYTES, printToPdf } from './printToPdf';

const MAX_FILE_NAME_BYTES = 255;
/** The end of a name holds its date and extension. */
const RETAINED_SUFFIX_LENGTH = 20;

function shortenFileName(name: string): string {
  const characters = [...name];
  while (countUtf8Bytes(characters.join('')) > MAX_FILE_NAME_BYTES) {
    characters.splice(-RETAINED_SUFFIX_LENGTH - 1, 1);
  }
  return characters.join('');
}

async function writeContent(file: File, content: OutputFile['content']): Promise<void> {
  const handle = file.open();
  try {
    for await (const part of content instanceof Uint8Array ? [content] : content) handle.writeBytes(part);
  } finally {
    handle.close();
  }
}

async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  // `File` does not escape `[`, `]` or `^` in a path segment, and Android's URI parser rejects them.
  const encodedName = encodeURIComponent(shortenFileName(sanitizeFileName(name)));
  const file = new File(`${Paths.join(Paths.cache, 'exports')}/${encodedName}`);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeContent(file, content);
  } catch (error) {
    // A partial export that filled the disk would make every later save fail.
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function* printVolumes(title: string, volumes: readonly string[]): AsyncGenerator<ZipEntry> {
  for (const [index, html] of volumes.entries()) {
    yield { name: sanitizeFileName(`${title}_${index + 1}.pdf`), bytes: await printToPdf(html) };
  }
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
    async printDocument({ title, renderVolumes }) {
      const volumes = renderVolumes(MAX_PRINT_BYTES);
      await shareFile(
        volumes.length === 1
          ? { name: `${title}.pdf`, mimeType: 'application/pdf', content: await printToPdf(volumes[0]) }
          : {
              name: `${title}.zip`,
              mimeType: 'application/zip',
              content: streamZip(printVolumes(title, volumes)),
            },
      );
    },
  };
}
