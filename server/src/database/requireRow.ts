/** Returns the row of a statement that always yields one. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (!row) throw new Error('expected the statement to return 1 row; it returned 0');
  return row;
}
