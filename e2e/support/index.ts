export * from './app';
export * from './test';
