const { transformSync } = require('esbuild');

const MAY_BE_MODULE = /\b(import|export)\b/;
const OPTIONS = { format: 'cjs', supported: { 'dynamic-import': false } };

/** For libraries that need nothing else, since Babel takes far longer over them. */
module.exports = {
  process: (code) => (MAY_BE_MODULE.test(code) ? { code: transformSync(code, OPTIONS).code } : { code }),
};
