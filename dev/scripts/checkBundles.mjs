// Fails if a release bundle in build/ contains a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORIES = {
  web: 'build/web/_expo/static/js/web',
  ios: 'build/native/_expo/static/js/ios',
  android: 'build/native/_expo/static/js/android',
};

function listProjectSources(directory) {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const sources = listProjectSources(directory);
  assert(
    sources.some((source) => source.endsWith('components/App.tsx')),
    `The ${platform} source map does not list App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
}
