import { execFileSync } from 'child_process';
import { createZip } from '../support/Zips';

const HEAP_LIMIT_MEGABYTES = 64;
const ROW_COUNT = 50000;
const ROWS_PER_PHOTO = 50;
// The photos total more than the heap limit.
const PHOTO = Buffer.alloc(80 * 1024);

test('a plain ZIP of 50,000 rows and 1,000 photos opens in a capped heap', async () => {
  const lines = ['Cable,Fiber,Proof'];
  const photosByName = {};
  for (let index = 0; index < ROW_COUNT; index++) {
    const photoName = index % ROWS_PER_PHOTO === 0 ? `${index}.jpg` : '';
    lines.push(`C${Math.floor(index / 144)},${index % 144},${photoName}`);
    if (photoName !== '') {
      photosByName[`photos/${photoName}`] = PHOTO;
    }
  }

  const outcome = execFileSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
      '--require=esbuild-register',
      require.resolve('../support/OpenZipProcess'),
    ],
    {
      input: await createZip({ 'Job.csv': lines.join('\n'), ...photosByName }),
      encoding: 'utf8',
    },
  );

  expect(outcome).toBe('rows=50000 photos=1000');
}, 120000);
