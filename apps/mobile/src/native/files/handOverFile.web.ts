import { type Download } from './types';

export async function handOverFile(
  fileName: string,
  mimeType: string,
  content: BlobPart,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A link cannot carry the session's token, so a browser fetches the file first. */
export async function handOverDownload({
  fileName,
  mimeType,
  fetchWhole,
}: Download): Promise<void> {
  await handOverFile(fileName, mimeType, await fetchWhole());
}
