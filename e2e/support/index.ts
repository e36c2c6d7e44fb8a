export * from './app';
export * from './holes';
export * from './projects';
export * from './seed';
export * from './test';
