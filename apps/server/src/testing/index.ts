export * from './people';
export * from './releasedData';
export * from './storage';
export * from './testServer';
