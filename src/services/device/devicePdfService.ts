import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfService } from '../pdfService';

/** In points. Only iOS reads this option; Android takes its margins from the `@page` rule. */
const IOS_PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const devicePdfService: PdfService = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    // The printed file has a random name, which the recipient would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
