// Runs the steps of a phone build that need neither the Android SDK nor Xcode.
const assert = require('assert/strict');
const fs = require('fs');
const path = require('path');
const { dependencies } = require('../package.json');
const pdfFonts = require('../src/Pdf/Fonts.generated.json');
const {
  MODULES_DIRECTORY,
  PROJECT_DIRECTORY,
  runCommand,
  runReactNative,
  withTempDirectory,
  writeReleaseBundle,
} = require('./buildTools');

const PLATFORMS = ['android', 'ios'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// The worklets Babel plugin assigns a numeric hash to each function it compiles.
const COMPILED_WORKLET = /\.__workletHash\s*=\s*\d+/g;
const UNSHIPPED_DIRECTORIES = ['bench', 'dev', 'test'];

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const listNativePackages = () =>
  Object.keys(dependencies).filter(name =>
    fs.existsSync(path.join(MODULES_DIRECTORY, name, 'android')),
  );

const checkAutolinking = () => {
  const config = JSON.parse(runReactNative('config'));
  const packageNames = listNativePackages();
  for (const platform of PLATFORMS) {
    assert.ok(config.project[platform], `No ${platform} project was found.`);
    for (const name of packageNames) {
      assert.ok(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}.`,
      );
    }
  }
  console.log(
    `Autolinking: ${packageNames.length} libraries on both platforms`,
  );
};

const checkCodegen = (platform, outputDirectory) => {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  );

  const generatedNames = fs
    .readdirSync(codegenDirectory, { recursive: true })
    .map(filePath => path.parse(filePath).name);
  const specNames = listNativePackages()
    .map(name => readJson(path.join(MODULES_DIRECTORY, name, 'package.json')))
    .flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
  for (const specName of specNames) {
    assert.ok(
      generatedNames.includes(specName),
      `Codegen wrote nothing for ${specName} on ${platform}.`,
    );
  }
  console.log(`Codegen (${platform}): ${specNames.length} specs`);
};

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  writeReleaseBundle({ platform, entryFile: 'index.js', bundlePath });

  const unshippedSources = readJson(`${bundlePath}.map`)
    .sources.map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      UNSHIPPED_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  assert.deepEqual(unshippedSources, []);

  const bundle = fs.readFileSync(bundlePath, 'utf8');
  for (const weight of ['regular', 'bold']) {
    assert.ok(
      bundle.includes(pdfFonts[weight]),
      `The ${platform} bundle lacks the PDF's ${weight} font.`,
    );
  }

  const worklets = bundle.match(COMPILED_WORKLET);
  assert.ok(worklets, 'react-native-worklets/plugin did not run.');
  console.log(`Release bundle (${platform}): ${worklets.length} worklets`);
  return bundlePath;
};

const checkHermesCompilation = (platform, bundlePath) => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(
      MODULES_DIRECTORY,
      'hermes-compiler/hermesc',
      HERMES_COMPILERS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  const megabytes = fs.statSync(bytecodePath).size / 1024 ** 2;
  console.log(`Hermes bytecode (${platform}): ${megabytes.toFixed(1)} MB`);
};

checkAutolinking();
withTempDirectory(outputDirectory => {
  for (const platform of PLATFORMS) {
    checkCodegen(platform, outputDirectory);
    const bundlePath = checkBundle(platform, outputDirectory);
    checkHermesCompilation(platform, bundlePath);
  }
});
