// docs/manual as the app carries it. metro.config.js turns each page into marked's tokens.
import type { MarkedToken } from 'marked';

const files = require.context('../../docs/manual', true, /\.(md|png|mp4)$/);

export const MANUAL_INDEX = 'README.md';

/** Paths are as the pages write them: "runs.md", "images/map-card.png". */
export const inManual = (path: string): boolean => files.keys().includes(`./${path}`);

export const manualPage = (path: string): MarkedToken[] => files(`./${path}`);

export const manualAsset = (path: string): number => files(`./${path}`);
