export * from './accessibility';
export * from './fixtures';
export * from './steps';
export { expect } from '@playwright/test';
