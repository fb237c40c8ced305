import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import packageJson from '../package.json' with { type: 'json' };

type PlatformName = 'android' | 'ios';
type CliConfig = { dependencies: Record<string, { platforms: Record<PlatformName, object | null> }> };

function hasNativeCode(packageName: string, platformName: PlatformName): boolean {
  const directory = join('node_modules', packageName);
  if (platformName === 'ios') return readdirSync(directory).some((name) => name.endsWith('.podspec'));
  return ['android', 'platforms/android'].some((path) => existsSync(join(directory, path, 'build.gradle')));
}

const output = execFileSync('npx', ['react-native', 'config'], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
const { dependencies } = JSON.parse(output) as CliConfig;
const packageNames = Object.keys(packageJson.dependencies).filter((name) => name !== 'react-native');

for (const platformName of ['android', 'ios'] as const) {
  const linkedNames = Object.keys(dependencies).filter((name) => dependencies[name]?.platforms[platformName]);
  const missingNames = packageNames.filter((name) => hasNativeCode(name, platformName) && !linkedNames.includes(name));
  if (missingNames.length > 0) throw new Error(`Not autolinked on ${platformName}: ${missingNames.join(', ')}`);

  const unexpectedNames = linkedNames.filter((name) => !packageNames.includes(name));
  if (unexpectedNames.length > 0)
    throw new Error(`devDependencies linked on ${platformName}: ${unexpectedNames.join(', ')}`);

  console.log(`${platformName}: ${linkedNames.length} native modules autolinked`);
}
