// Written by `npm run scenes -- --bundle`.
export const SCENE_INDEX: unknown = require('./scenes.json');

export const SCENE_FILES: Record<string, () => unknown> = {
  'synthetic-sample-2024-06-01-clay.scene.json': () =>
    require('./synthetic-sample-2024-06-01-clay.scene.json'),
  'synthetic-sample-2024-06-01-iron_oxide.scene.json': () =>
    require('./synthetic-sample-2024-06-01-iron_oxide.scene.json'),
  'synthetic-sample-2024-06-01-swir_lith.scene.json': () =>
    require('./synthetic-sample-2024-06-01-swir_lith.scene.json'),
};
