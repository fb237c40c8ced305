import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_ONLY_PATH = /^(dev|test|e2e|benchmarks|node_modules\/(react-dom|react-native-web|sql\.js))\//;

function buildBundle(platformName: string, bundlePath: string, outputDirectory: string): void {
  const options = {
    '--platform': platformName,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false', // The native builds leave minification to hermesc too.
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': outputDirectory,
  };
  execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()], {
    env: { TURNOUT_API_URL: 'https://turnout.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => relative('.', source).replaceAll('\\', '/'));
}

function assertNoDevelopmentModules(modulePaths: string[]): void {
  if (!modulePaths.includes('index.js')) throw new Error('The source map has no index.js relative to the project');
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_ONLY_PATH.test(path));
  if (developmentPaths.length > 0) throw new Error(`The release bundle contains ${developmentPaths.join(', ')}`);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for ${process.platform}`);
  const command = join('node_modules/hermes-compiler/hermesc', hermescPath);
  // The flags of both native builds, plus -w.
  const flags = ['-O', '-output-source-map', '-w', '-emit-binary'];
  execFileSync(command, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

const [platformName] = process.argv.slice(2);
if (platformName !== 'android' && platformName !== 'ios') throw new Error('The argument must be "android" or "ios"');

const outputDirectory = join('dist', platformName);
const bundlePath = join(outputDirectory, 'index.jsbundle');
const bytecodePath = join(outputDirectory, 'index.hbc');

mkdirSync(outputDirectory, { recursive: true });
buildBundle(platformName, bundlePath, outputDirectory);
const modulePaths = listModulePaths(`${bundlePath}.map`);
assertNoDevelopmentModules(modulePaths);
compileBytecode(bundlePath, bytecodePath);

console.log(
  `${bytecodePath}: ${modulePaths.length} modules, ${(statSync(bytecodePath).size / 1000 ** 2).toFixed(2)} MB`,
);
