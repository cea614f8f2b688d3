const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const MAY_BE_MODULE = /\b(import|export)\b/;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** For code that needs nothing of Metro's, since Babel takes far longer over it. */
module.exports = {
  process(code, sourcefile) {
    if (!MAY_BE_MODULE.test(code)) return { code };
    const loader = LOADERS[extname(sourcefile)];
    const typed = loader && { loader, sourcefile, sourcemap: true, jsx: 'automatic' };
    const done = transformSync(code, { format: 'cjs', supported: { 'dynamic-import': false }, ...typed });
    return { code: done.code, map: done.map || undefined };
  },
};
