// Regenerates the OpenAPI document and the app's client, and fails if either was out of date.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['apps/api/openapi.json', 'apps/mobile/src/shared/api/generated.ts'];

const readGeneratedFiles = () => GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));

const previousContents = readGeneratedFiles();
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const currentContents = readGeneratedFiles();

const stalePaths = GENERATED_PATHS.filter(
  (_path, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Out of date and now regenerated, so commit them: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
