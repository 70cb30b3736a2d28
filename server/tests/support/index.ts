export * from './api-client';
export * from './fixtures';
export * from './test-app';
