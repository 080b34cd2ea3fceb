import { getDocumentAsync } from 'expo-document-picker';

import { discardCopy } from './discardCopy';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A multipart body with the file as its "file" field. */
  form: FormData;
}

/** The picker copies the chosen file. That copy goes when `send` ends, however it ends. */
export async function withPickedFile(send: (file: PickedFile) => Promise<void>): Promise<void> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return;
  const { name, uri, mimeType: type = 'application/octet-stream', size = 0 } = asset;
  const form = new FormData();
  // A browser hands over the file itself; React Native streams it from its address.
  form.append('file', asset.file ?? ({ uri, name, type } as unknown as Blob));
  await send({ name, sizeBytes: size, form }).finally(() => discardCopy(uri));
}
