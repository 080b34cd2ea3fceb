export { handOverFile } from './handOverFile';
export { pickFile } from './pickFile';
