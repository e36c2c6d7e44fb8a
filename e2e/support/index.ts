export * from './app';
export * from './test';
export * from './seed';
