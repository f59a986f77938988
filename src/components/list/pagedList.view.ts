import type { SectionTitleProps } from '../common';

export type ListState = 'loading' | 'error' | 'empty' | 'noResults' | 'rows';

export type ListItem<Row> =
  | { type: 'section'; key: string; section: SectionTitleProps }
  | { type: 'row'; key: string; row: Row };

interface ListFacts {
  /** Undefined until the first page has loaded. */
  rowCount: number | undefined;
  hasError: boolean;
  isFiltered: boolean;
}

export function getListState({ rowCount, hasError, isFiltered }: ListFacts): ListState {
  if (hasError) return 'error';
  if (rowCount === undefined) return 'loading';
  if (rowCount > 0) return 'rows';
  return isFiltered ? 'noResults' : 'empty';
}

/** Returns `rows` with a section item wherever the section's title changes. */
export function toListItems<Row extends { id: string }>(
  rows: Row[],
  getSection?: (row: Row) => SectionTitleProps,
): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  let currentTitle: string | undefined;
  for (const row of rows) {
    const section = getSection?.(row);
    if (section && section.title !== currentTitle) {
      items.push({ type: 'section', key: `section-${row.id}`, section });
      currentTitle = section.title;
    }
    items.push({ type: 'row', key: row.id, row });
  }
  return items;
}
