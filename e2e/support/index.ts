export * from './accessibility';
export * from './fixtures';
export { expect } from '@playwright/test';
