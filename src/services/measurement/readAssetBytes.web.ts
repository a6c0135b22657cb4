import { Asset } from 'expo-asset';

export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
