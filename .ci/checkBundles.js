// Checks the release bundles that `expo export --source-maps` left in dist/.
const assert = require('node:assert');
const { readFileSync, statSync } = require('node:fs');

const MAX_BYTES = 7_000_000;
const DEV_ONLY = /^\/?(dev|test|bench|e2e)\/|node_modules\/(sql\.js|react-native-web)\//;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const { size } = statSync(bundle);
  const sources = readJson(`${bundle}.map`).sources.map((path) => path.replace(process.cwd(), ''));

  assert(sources.includes('/src/start.tsx'), 'The source map does not name files as expected.');
  assert.deepStrictEqual(
    sources.filter((path) => DEV_ONLY.test(path)),
    [],
  );
  assert(size <= MAX_BYTES, `The ${platform} bundle has ${size} bytes.`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, with no development code`);
}
