// Fails when the iOS or Android bundle in the given `expo export` directory contains a file from dev/, or all of Paper.

import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const PAPER_INDEX_PATTERN = /react-native-paper\/(src|lib\/module)\/index\./;

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8'));
  const devSources = sources.filter((source) => source.startsWith('/dev/'));

  assert.ok(sources.includes('/mobile/index.js'), `the ${platform} source map does not list /mobile/index.js`);
  assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);
  assert.ok(
    !sources.some((source) => PAPER_INDEX_PATTERN.test(source)),
    `the ${platform} bundle contains all of Paper; import only names that its Babel plugin maps`,
  );
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/`);
}
