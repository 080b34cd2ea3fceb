export * from './people';
export * from './releasedData';
export { announcedUrl } from './serverProcess';
export * from './storage';
export * from './testServer';
