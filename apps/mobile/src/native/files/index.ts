export { handOverDownload, handOverFile } from './handOverFile';
export { type PickedFile, withPickedFile } from './pickFile';
