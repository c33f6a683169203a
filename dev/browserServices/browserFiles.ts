import type { FileService } from '@/services/fileService';
import type { PdfService } from '@/services/pdfService';

function downloadFile(fileName: string, text: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFileService: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
  shareJsonFile: async (fileName, json) => downloadFile(fileName, json, 'application/json'),
};

/** A page cannot create a PDF, so this downloads the HTML that a phone would print. */
export const browserPdfService: PdfService = {
  sharePdf: async (fileName, html) =>
    downloadFile(fileName.replace(/pdf$/, 'html'), html, 'text/html'),
};
