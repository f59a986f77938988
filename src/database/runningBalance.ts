/** Gives each of `rows`, newest first, the balance after it; the first gets `latestBalance`. */
export function addRunningBalances<Row>(
  rows: Row[],
  latestBalance: number,
  getChange: (row: Row) => number,
): (Row & { balance: number })[] {
  let balance = latestBalance;
  return rows.map((row) => {
    const rowWithBalance = { ...row, balance };
    balance -= getChange(row);
    return rowWithBalance;
  });
}
