import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type ProjectFiles, readDirectory } from './projectFiles';

function runCli(cliArguments: string[]): string {
  const cliPath = require.resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], { encoding: 'utf8' });
}

/** Runs codegen for both platforms, and returns its output under the path prefix `generated`. */
export function runCodegen(): ProjectFiles {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sentei-codegen-'));
  try {
    runCli(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    return new Map(readDirectory(outputDirectory, 'generated'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The JSON from which Gradle and CocoaPods link the libraries. */
export function readAutolinkingConfig(): string {
  return runCli(['config']);
}
