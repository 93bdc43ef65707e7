import { Directory, File, Paths } from 'expo-file-system';

import { files } from '../../../device/files.js';

const writePdf = (text) =>
  files.write('scan.pdf', new TextEncoder().encode(text), 'application/pdf');

const textOf = async (file) => new TextDecoder().decode(await files.readBytes(file));

beforeEach(() => files.clear());

test('a kept file is found by its name after the cache has been emptied', async () => {
  await files.keep('finding.pdf', await writePdf('Größe'));
  Paths.cache.list().forEach((entry) => entry.delete());

  const found = await files.find('finding.pdf');
  expect(found).toMatchObject({ name: 'finding.pdf', size: 7 });
  expect(await textOf(found)).toBe('Größe');
  expect(await files.readBytes(found)).toHaveLength(7);
});

test('keeping under the same name replaces the file', async () => {
  await files.keep('finding.pdf', await writePdf('old'));
  const kept = await files.keep('finding.pdf', await writePdf('new'));

  expect(await files.list()).toEqual(['finding.pdf']);
  expect(await textOf(kept)).toBe('new');
});

test('two temporary files may share a name', async () => {
  const written = [await writePdf('first'), await writePdf('second')];
  expect(await Promise.all(written.map(textOf))).toEqual(['first', 'second']);
});

test('a name with a slash or a percent sign stays one file name', async () => {
  const file = await files.write('Mia/Noah 100%.pdf', new Uint8Array([1]), 'application/pdf');
  expect(new File(file.uri).name).toBe('Mia-Noah 100-.pdf');
});

test('removing a file twice is harmless', async () => {
  await files.keep('finding.pdf', await writePdf('text'));
  await files.remove('finding.pdf');
  await files.remove('finding.pdf');

  expect(await files.find('finding.pdf')).toBeNull();
});

test('discarding removes a temporary file, and spares any other', async () => {
  const temporary = await writePdf('text');
  const kept = await files.keep('finding.pdf', temporary);

  await Promise.all([temporary, kept].map(files.discard));

  expect([temporary, kept].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});

test('clearing leaves no kept file, export or picked original behind', async () => {
  await files.keep('finding.pdf', await writePdf('text'));
  new Directory(Paths.cache, 'ImagePicker').create();

  await files.clear();

  expect(await files.list()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test('clearing temporary files leaves the kept ones', async () => {
  await files.keep('finding.pdf', await writePdf('text'));

  await files.clearTemporary();

  expect(await files.list()).toEqual(['finding.pdf']);
  expect(Paths.cache.list()).toEqual([]);
});

test('a form part has the shape that React Native uploads', async () => {
  const file = await writePdf('text');
  expect(await files.formPart(file)).toEqual({
    uri: file.uri,
    name: 'scan.pdf',
    type: 'application/pdf',
  });
});
