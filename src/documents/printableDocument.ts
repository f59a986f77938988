import { html, toMarkup, type Html, type HtmlContent } from '@tezgah/domain';
import { getLanguage } from '../i18n';
import type { PrintableDocument } from '../platform/printer';

interface DocumentSource extends Pick<PrintableDocument, 'pageSize' | 'pageMargin'> {
  /** The file's name, without its extension. */
  name: string;
  styles: Html;
  body: HtmlContent;
}

export function createPrintableDocument({
  name,
  styles,
  body,
  ...pageLayout
}: DocumentSource): PrintableDocument {
  const page = html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { fileName: `${name}.pdf`, html: toMarkup(page), ...pageLayout };
}
