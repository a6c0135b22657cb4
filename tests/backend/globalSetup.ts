import { startBackend } from '../../dev/backend/startBackend';

export default async function setUpBackend(): Promise<() => Promise<void>> {
  const backend = await startBackend();
  return () => backend.stop();
}
