import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

// Jest loads the app again for each test file, which takes longer than most features' tests.
for (const featureName of readdirSync(__dirname)) {
  const testPath = join(
    __dirname,
    featureName,
    `${featureName}.native.test.tsx`,
  );
  if (existsSync(testPath)) {
    describe(featureName, () => {
      require(testPath);
    });
  }
}
