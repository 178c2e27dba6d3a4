import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../../types/pickedFile';
import { readPicked } from './readPicked';

/** Any type can be picked, since phones know none for OFX and its kin. The picker's copy is deleted once read. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return await readPicked(asset.name, copy);
  } finally {
    if (copy.exists) copy.delete();
  }
}

/** A phone has nothing to drop a file on. */
export const listenForDrops: ((onDrop: (file: Promise<PickedFile>) => void) => () => void) | null = null;
