import { FILE_SERVER_URL } from './fileServerAddress';

/** Stores a file on the running dev backend, at a path from `buildStoragePath`. */
export async function seedMediaFile(path: string, bytes: Uint8Array): Promise<void> {
  const { ok, status } = await fetch(`${FILE_SERVER_URL}/${path}`, {
    method: 'PUT',
    body: bytes as BodyInit,
  });
  if (!ok) throw new Error(`PUT ${path} returned status ${status}`);
}
