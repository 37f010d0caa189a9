import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CONTRACT_CASES } from '../device/contract';
import { expect, test } from './support';

// One worker runs the whole file, so the page is built once.
test.describe.configure({ mode: 'default' });

let outputDirectory;

// The preview does not expose its device, so the cases get a page of their own.
test.beforeAll(async () => {
  const { build } = await import('vite');
  outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'splicebook-contract-'),
  );
  await build({
    configFile: path.join(__dirname, '../../dev/vite.config.mjs'),
    root: path.join(__dirname, '../device/contract'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
});

test.afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test.beforeEach(async ({ context, page }) => {
  await context.route('**/*', route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(outputDirectory, pathname) });
  });
  await page.goto('/index.html');
});

for (const { name, expected } of CONTRACT_CASES) {
  test(name, async ({ page }) => {
    const actual = await page.evaluate(
      caseName => window.runContractCase(caseName),
      name,
    );

    expect(actual).toEqual(expected);
  });
}
