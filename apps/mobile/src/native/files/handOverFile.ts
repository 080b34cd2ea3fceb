import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function handOverFile(
  fileName: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  // A colleague chose the name, so it must not be able to name a folder.
  const file = new File(Paths.cache, fileName.replace(/[/\\]|^\.+$/g, '_'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
