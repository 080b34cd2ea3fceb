import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDownload } from './downloadFolder';
import { type Download } from './types';

export async function handOverFile(
  fileName: string,
  mimeType: string,
  content: string,
): Promise<void> {
  const file = createDownload(fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Streams to disk, and leaves nothing there when it fails. */
export async function handOverDownload(download: Download): Promise<void> {
  const { id, fileName, mimeType, url, headers, onProgress, fetchWhole } = download;
  const file = createDownload(fileName, id);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  } catch (error) {
    if (file.exists) file.delete();
    // Of a refusal the system reports only the status, so the server is asked again for the cause.
    if (/\bstatus\b/.test(String(error))) await fetchWhole();
    throw { code: 'offline' };
  }
  await shareAsync(file.uri, { mimeType });
}
