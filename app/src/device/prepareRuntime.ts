// What the code may call and Hermes lacks. Expo itself adds URL, TextDecoder and structuredClone.
import 'core-js/es/array/to-sorted';
// Temporal reads zones through DateTimeFormat. Hermes's own differs by phone and refuses some real zones.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import { readZone } from './locale';
import { onWake } from './wake';

declare const Intl: { DateTimeFormat: { __setDefaultTimeZone(zone: string): void } };

const followZone = (): void => Intl.DateTimeFormat.__setDefaultTimeZone(readZone());
followZone();
onWake(followZone);
