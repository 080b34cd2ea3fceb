export async function handOverFile(
  fileName: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
