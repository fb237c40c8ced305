import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_DIRECTORY = 'src/api/generated';

function readGeneratedFiles(): string {
  const paths = readdirSync(GENERATED_DIRECTORY).map((name) => join(GENERATED_DIRECTORY, name));
  return ['server/openapi.json', ...paths].map((path) => readFileSync(path, 'utf8')).join('\0');
}

const previousContent = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });

if (readGeneratedFiles() !== previousContent) {
  console.error(`server/openapi.json or ${GENERATED_DIRECTORY} was stale and has been regenerated. Commit the result.`);
  process.exitCode = 1;
}
