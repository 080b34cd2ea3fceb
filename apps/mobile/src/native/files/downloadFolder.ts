import { Directory, File, Paths } from 'expo-file-system';

const downloadFolder = (): Directory => new Directory(Paths.cache, 'downloads');

/** An empty file. It must outlive the share sheet, since the chosen app may read it later. */
export function createDownload(fileName: string, subfolder = ''): File {
  // A colleague chose the name, so it must not be able to name a folder.
  const file = new File(downloadFolder(), subfolder, fileName.replace(/[/\\]|^\.+$/g, '_'));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function clearDownloads(): void {
  const folder = downloadFolder();
  if (folder.exists) folder.delete();
}
