export * from './app';
export * from './projects';
export * from './test';
export * from './seed';
