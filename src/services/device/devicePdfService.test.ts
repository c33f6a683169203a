import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePdfService } from './devicePdfService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('shares the printed PDF under the given name', async () => {
  await devicePdfService.sharePdf('report.pdf', '<p>Egg</p>');

  const file = new File(Paths.cache, 'report.pdf');
  expect(await file.text()).toBe('PDF of <p>Egg</p>');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('replaces an earlier report of the same name', async () => {
  await devicePdfService.sharePdf('repeated.pdf', '<p>First baby</p>');
  await devicePdfService.sharePdf('repeated.pdf', '<p>Second baby</p>');

  expect(await new File(Paths.cache, 'repeated.pdf').text()).toBe('PDF of <p>Second baby</p>');
});

it('shares nothing when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ERR_PRINT'));

  await expect(devicePdfService.sharePdf('report.pdf', '<p>Egg</p>')).rejects.toThrow('ERR_PRINT');
  expect(shareAsync).not.toHaveBeenCalled();
});
