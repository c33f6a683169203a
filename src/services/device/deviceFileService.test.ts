import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileService } from './deviceFileService';

// jest-expo backs expo-file-system with that package's in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('pickFile', () => {
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  });

  it('requests a readable copy of a file of any type', async () => {
    await deviceFileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns null when the user cancels', async () => {
    expect(await deviceFileService.pickFile()).toBeNull();
  });

  it('returns the size in bytes and the text of the file', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write('"Zoë"');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, name: file.name, lastModified: 0 }],
    });

    const pickedFile = await deviceFileService.pickFile();

    expect(pickedFile?.sizeBytes).toBe(6);
    expect(await pickedFile?.readText()).toBe('"Zoë"');
  });
});

describe('shareJsonFile', () => {
  it('shares a JSON file with the given name and content', async () => {
    await deviceFileService.shareJsonFile('backup.json', '[1]');

    const file = new File(Paths.cache, 'backup.json');
    expect(await file.text()).toBe('[1]');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await deviceFileService.shareJsonFile('repeated.json', '[1, 2, 3]');
    await deviceFileService.shareJsonFile('repeated.json', '[]');

    expect(await new File(Paths.cache, 'repeated.json').text()).toBe('[]');
  });

  it('rejects when the share sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING'));

    await expect(deviceFileService.shareJsonFile('backup.json', '[]')).rejects.toThrow(
      'ERR_SHARING',
    );
  });
});
