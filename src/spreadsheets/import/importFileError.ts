import { t } from '../../i18n';

type ImportFileErrorCode =
  | 'empty'
  | 'too_large'
  | 'too_many_rows'
  | 'too_many_cells'
  | 'xls'
  | 'unsupported'
  | 'damaged'
  | 'not_utf8'
  | 'unbalanced_quote';

/** A fault of the whole file, which the user can fix. */
export class ImportFileError extends Error {
  readonly code: ImportFileErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: ImportFileErrorCode, options?: ErrorOptions & { rowNumber?: number }) {
    super(`the file cannot be imported: ${code}`, options);
    this.name = 'ImportFileError';
    this.code = code;
    this.rowNumber = options?.rowNumber;
  }
}

export function formatImportFileError({ code, rowNumber }: ImportFileError): string {
  return t(`spreadsheets.fileErrors.${code}`, { rowNumber: rowNumber ?? '' });
}
