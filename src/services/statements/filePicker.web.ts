import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../types/pickedFile';
import { readPicked } from './readPicked';

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return readPicked(asset.name, asset.file);
}

export function listenForDrops(onDrop: (file: Promise<PickedFile>) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  // Without this, the browser would leave the app to open the file.
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener(
    'drop',
    (event) => {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      onDrop(readPicked(file.name, file));
    },
    { signal },
  );
  return () => listening.abort();
}
