import { NativeModules } from 'react-native';

const UNCALLED = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

const listeners = new Set();

export const logFromMap = (message) =>
  listeners.forEach((hear) => hear({ level: 'error', tag: 'Mbgl', message }));

/** MapLibre's components run as they are. Its native views draw nothing, so a test sends their events. */
export function installMap() {
  for (const name of UNCALLED) NativeModules[`MLRN${name}Module`] = {};
  NativeModules.MLRNLogModule = {
    onLog(hear) {
      listeners.add(hear);
      return { remove: () => listeners.delete(hear) };
    },
  };
}
