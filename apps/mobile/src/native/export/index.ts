export { handOverCsv } from './handOverCsv';
