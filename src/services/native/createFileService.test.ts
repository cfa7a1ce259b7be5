import { CACHE_DIRECTORY, installFileMocks } from '../../../test/mocks/installFileMocks';
import { PLATFORMS, resetNativeRuntime } from '../../../test/mocks/nativeRuntime';

const CSV_FILE = { fileName: 'sentei.csv', mimeType: 'text/csv', text: '\uFEFFdアニメストア' };
const DOCUMENT = { text: '{"formatVersion":1}', size: 19 };

describe.each(PLATFORMS)('on %s', (platform) => {
  function createAdapter(fileState = {}) {
    resetNativeRuntime(platform);
    const device = installFileMocks(fileState);
    return { device, files: jest.requireActual('./createFileService').createFileService() };
  }

  test.each(['shareFile', 'saveFile'])('%s exports the text with its type', async (methodName) => {
    const { files, device } = createAdapter();

    await files[methodName](CSV_FILE);

    expect(device.exportedFiles).toEqual([{ text: CSV_FILE.text, mimeType: 'text/csv' }]);
  });

  test.each(['saved', 'cancelled'])('saveFile reports the outcome %s', async (saveOutcome) => {
    const { files } = createAdapter({ saveOutcome });

    expect(await files.saveFile(CSV_FILE)).toBe(saveOutcome);
  });

  test('saveFile rejects when the picker resolves with an error', async () => {
    const { files } = createAdapter({ saveOutcome: 'failed' });

    await expect(files.saveFile(CSV_FILE)).rejects.toThrow('No output stream');
  });

  test('pickFile resolves null when the picker is cancelled', async () => {
    const { files } = createAdapter({ pickedDocument: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('pickFile reports a known size without copying the file', async () => {
    const { files, device } = createAdapter({ pickedDocument: { text: '', size: 4e9 } });

    expect((await files.pickFile()).sizeBytes).toBe(4e9);
    expect(device.files.size).toBe(0);
  });

  test('pickFile measures a file whose size is null', async () => {
    const { files } = createAdapter({ pickedDocument: { ...DOCUMENT, size: null } });

    expect((await files.pickFile()).sizeBytes).toBe(DOCUMENT.size);
  });

  test.each([DOCUMENT.size, null])('readText decodes the local URI, with size %p', async (size) => {
    const { files } = createAdapter({ pickedDocument: { ...DOCUMENT, size } });

    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe(DOCUMENT.text);
  });

  test('readText rejects when keepLocalCopy resolves with the error status', async () => {
    const { files } = createAdapter({ pickedDocument: DOCUMENT, copyError: 'No space left' });

    const pickedFile = await files.pickFile();

    await expect(pickedFile.readText()).rejects.toThrow('No space left');
  });

  test('deleteTemporaryFiles removes exports and picked copies', async () => {
    const { files, device } = createAdapter({ pickedDocument: DOCUMENT });
    await files.shareFile(CSV_FILE);
    await (await files.pickFile()).readText();

    await files.deleteTemporaryFiles();

    expect(device.files.size).toBe(0);
  });

  test('deleteTemporaryFiles keeps unrelated cache files', async () => {
    const unrelatedPath = `${CACHE_DIRECTORY}/http-cache/journal`;
    const { files, device } = createAdapter({ files: new Map([[unrelatedPath, 'entry']]) });

    await files.deleteTemporaryFiles();

    expect([...device.files.keys()]).toEqual([unrelatedPath]);
  });
});
