import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A multipart body with the file as its "file" field. */
  form: FormData;
}

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, uri, mimeType: type = 'application/octet-stream', size = 0 } = asset;
  const form = new FormData();
  // A browser hands over the file itself; React Native streams it from its address.
  form.append('file', asset.file ?? ({ uri, name, type } as unknown as Blob));
  return { name, sizeBytes: size, form };
}
