// Builds and checks everything in a release that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { formatMegabytes, listBundleProblems } from './bundleChecks.mjs';

const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectRoot = path.resolve(import.meta.dirname, '..');
const modulesDirectory = path.join(projectRoot, 'node_modules');
const reactNativeCli = path.join(modulesDirectory, 'react-native/cli.js');

/** Returns the standard output, which is printed only when the command fails. */
function runCommand(executable, args) {
  try {
    return execFileSync(executable, args, {
      cwd: projectRoot,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: 64_000_000,
    });
  } catch (error) {
    console.error(error.stdout ?? '', error.message);
    return process.exit(1);
  }
}

function runNode(args) {
  return runCommand(process.execPath, args);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** A dependency with an android/ directory has native code, and must be linked on both platforms. */
function checkAutolinking(platform, cliConfig) {
  const { dependencies } = readJson(path.join(projectRoot, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(path.join(modulesDirectory, name, 'android')),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !cliConfig.dependencies[name]?.platforms[platform],
  );
  console.log(
    `${platform}: ${nativePackages.length - unlinkedPackages.length} native packages autolinked`,
  );
  return unlinkedPackages.map(name => `${name} is not autolinked`);
}

function runCodegen(platform, outputDirectory) {
  runNode([
    path.join(
      modulesDirectory,
      'react-native/scripts/generate-codegen-artifacts.js',
    ),
    `--path=${projectRoot}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
    // Keeps React Native's own artifacts out of node_modules.
    '--forceOutputPath',
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function buildAndCheckBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The options of the Gradle and Xcode release builds, which leave minification to Hermes.
  runNode([
    reactNativeCli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
  ]);
  runCommand(
    path.join(
      modulesDirectory,
      'hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode`);
  return listBundleProblems({
    projectRoot,
    sourcePaths: readJson(sourceMapPath).sources,
    code: readFileSync(bundlePath, 'utf8'),
    bytecodeBytes,
  });
}

const cliConfig = JSON.parse(runNode([reactNativeCli, 'config']));

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(projectRoot, 'dist', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const problems = checkAutolinking(platform, cliConfig);
  runCodegen(platform, outputDirectory);
  problems.push(...buildAndCheckBundle(platform, outputDirectory));
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
