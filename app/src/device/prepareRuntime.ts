// What the code may call (ES2023) and Hermes lacks. Expo adds URL, TextDecoder and structuredClone.
import 'core-js/es/array/to-sorted';
