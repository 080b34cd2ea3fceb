export * from './colors';
export * from './metrics';
export * from './motion';
export * from './ThemeProvider';
export * from './typography';
