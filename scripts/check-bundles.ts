// Builds the iOS and Android release bundles, and fails if either holds a file meant for testing.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'dist/release';
const TESTING_FILE = /^\/?(dev|test)\/|\.test\.tsx?$/;

execSync(`npx expo export -p ios -p android --no-bytecode --source-maps --output-dir ${OUTPUT}`, {
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);

  assert.ok(
    sources.includes('/release/index.tsx'),
    `The ${platform} bundle lacks the release entry`,
  );
  assert.deepEqual(
    sources.filter((source) => TESTING_FILE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} files, none from dev/ or test/`);
}
