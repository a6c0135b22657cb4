import { File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import type { BlobStore, Durability, LocalUri } from './BlobStore';

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

function writeFile(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

export function createBlobStore(name: string, durability: Durability): BlobStore {
  const getFile = (key: string): File =>
    new File(durability === 'durable' ? Paths.document : Paths.cache, name, key);
  return {
    async writeBytes(key, bytes) {
      const partialFile = getFile(`${key}.partial`);
      writeFile(partialFile, bytes);
      partialFile.moveSync(getFile(key), { overwrite: true });
    },
    async readBytes(key) {
      const file = getFile(key);
      return file.exists ? file.bytes() : undefined;
    },
    async openUri(key) {
      const file = getFile(key);
      return file.exists ? { uri: file.uri, release: () => undefined } : undefined;
    },
    removeFiles: async (keys) => keys.map(getFile).forEach(deleteFile),
  };
}

export function openTemporaryUri(bytes: Uint8Array): LocalUri {
  const file = new File(Paths.cache, 'temporary', createUuid());
  writeFile(file, bytes);
  return { uri: file.uri, release: () => deleteFile(file) };
}

/** Reads and deletes the temporary file that a camera, picker or encoder returned. */
export async function consumeTemporaryUri(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
