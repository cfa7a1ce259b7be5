import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'build/bundles';
const CLI_PATH = 'node_modules/react-native/cli.js';
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|scripts)[\\/]|^src[\\/].*\.test\.tsx?$/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  // Xcode and Gradle do not minify either, because the bytecode compiler does not need it.
  const options = [
    ['--platform', platform],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', sourceMapPath],
    ['--assets-dest', path.join(OUTPUT_DIRECTORY, 'assets')],
  ];
  execFileSync(process.execPath, [CLI_PATH, 'bundle', ...options.flat()], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  return sourceMapSchema
    .parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')))
    .sources.map((sourcePath) => path.relative('.', sourcePath))
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermes-compiler has no binary for the platform ${process.platform}`);
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    // As in both release builds, the debug information goes to a source map and not the bytecode.
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  buildBundle(platform, `${basePath}.js`, `${basePath}.map`);
  const developmentSources = listDevelopmentSources(`${basePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has development code: ${developmentSources.join(', ')}`,
    );
  }
  compileBytecode(`${basePath}.js`, `${basePath}.hbc`);
  console.log(
    `${platform}: JavaScript ${formatFileSize(`${basePath}.js`)}, Hermes bytecode ${formatFileSize(`${basePath}.hbc`)}`,
  );
}
