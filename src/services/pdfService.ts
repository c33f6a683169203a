export interface PdfService {
  /** Prints `html` to a PDF and opens the share sheet. Resolves also when the user cancels it. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
