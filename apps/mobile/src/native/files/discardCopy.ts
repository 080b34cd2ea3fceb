import { File } from 'expo-file-system';

export function discardCopy(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
