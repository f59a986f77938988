export interface PrintableDocument {
  /** The name of the shared PDF, with its extension. */
  fileName: string;
  html: string;
  /** In points, at 72 per inch. */
  pageSize: { width: number; height: number };
  /** In points, on each side. iOS takes it from here, and Android from the `@page` rule. */
  pageMargin: number;
}

export interface Printer {
  /** Opens the system's print preview. */
  printDocument: (document: PrintableDocument) => Promise<void>;
  sharePdf: (document: PrintableDocument) => Promise<void>;
}
