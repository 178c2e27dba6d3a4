import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Opens the share sheet. On Android that closes before the chosen app has read the file, so the file stays for now. */
export async function handOverCsv(name: string, content: ArrayBuffer): Promise<void> {
  discardExports();
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** For the next export and the end of the sign-in. */
export function discardExports(): void {
  try {
    if (folder().exists) folder().delete();
  } catch {
    // The folder is the app's own, and the system empties it when it needs the room.
  }
}
