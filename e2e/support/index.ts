export * from './app';
export * from './controls';
export * from './holes';
export * from './map';
export * from './projects';
export * from './seed';
export * from './test';
