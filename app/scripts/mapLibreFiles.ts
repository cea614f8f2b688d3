import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Served as published and not bundled: its worker must be a file of its own, and Metro loads CSS up front. */
export const MAPLIBRE_FILES = ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css'].map(
  (name) => ({
    address: `/maplibre/${name}`,
    file: resolve(`maplibre-gl/dist/${name}`),
  }),
);
