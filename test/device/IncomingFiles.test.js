import { Linking } from 'react-native';
import { createIncomingFiles } from '../../src/Native/IncomingFiles';
import { readProjectFile } from './projectFiles';

const URL_SCHEME = 'splicebook-files';
const CSV_FILE = { uri: 'content://a/b%3Ac', name: 'Câbles #1.csv', size: 12 };
const UNNAMED_FILE = { uri: 'content://a/7', name: null, size: null };

const createUrl = (id, files) =>
  `${URL_SCHEME}:${encodeURIComponent(JSON.stringify({ id, files }))}`;

const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

let incomingFiles;

/** Resolves after the subscription has read the initial URL. */
const createSubscriber = async () => {
  const receivedFiles = [];
  const unsubscribe = incomingFiles.subscribe(file => receivedFiles.push(file));
  await Linking.getInitialURL();
  return { receivedFiles, unsubscribe };
};

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  incomingFiles = createIncomingFiles();
});

test('delivers the file that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(createUrl('1', [CSV_FILE]));

  expect((await createSubscriber()).receivedFiles).toEqual([CSV_FILE]);
});

test('does not repeat the launch file for a later subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue(createUrl('1', [CSV_FILE]));
  (await createSubscriber()).unsubscribe();

  expect((await createSubscriber()).receivedFiles).toEqual([]);
});

test('delivers the launch file of a new activity in the same runtime', async () => {
  (await createSubscriber()).unsubscribe();
  Linking.getInitialURL.mockResolvedValue(createUrl('1', [CSV_FILE]));

  expect((await createSubscriber()).receivedFiles).toEqual([CSV_FILE]);
});

test('delivers each file sent to the running app', async () => {
  const { receivedFiles } = await createSubscriber();

  emitUrl(createUrl('1', [CSV_FILE, UNNAMED_FILE]));

  expect(receivedFiles).toEqual([CSV_FILE, UNNAMED_FILE]);
});

test('delivers a file again when the user opens it again', async () => {
  const { receivedFiles } = await createSubscriber();

  emitUrl(createUrl('1', [CSV_FILE]));
  emitUrl(createUrl('2', [CSV_FILE]));

  expect(receivedFiles).toEqual([CSV_FILE, CSV_FILE]);
});

test('delivers once a URL that is both an event and the initial URL', async () => {
  const url = createUrl('1', [CSV_FILE]);
  Linking.getInitialURL.mockResolvedValue(url);
  emitUrl(url);

  expect((await createSubscriber()).receivedFiles).toEqual([CSV_FILE]);
});

test('queues a file that arrives between subscriptions', async () => {
  const first = await createSubscriber();
  first.unsubscribe();

  emitUrl(createUrl('1', [CSV_FILE]));

  expect((await createSubscriber()).receivedFiles).toEqual([CSV_FILE]);
  expect(first.receivedFiles).toEqual([]);
});

test('ignores a URL with another scheme', async () => {
  const { receivedFiles } = await createSubscriber();

  emitUrl('file:///data/a.csv');

  expect(receivedFiles).toEqual([]);
});

test.each([
  'android/app/src/main/java/com/splicebook/IncomingFiles.kt',
  'ios/Splicebook/IncomingFiles.swift',
])('%s uses the same URL scheme', path => {
  expect(readProjectFile(path)).toContain(`= "${URL_SCHEME}"`);
});
