import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` copies the asset out of the app's package and needs no network. */
export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
