import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, and leaves no copy behind. */
export async function handOverCsv(name: string, content: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  try {
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    if (file.exists) file.delete();
  }
}
