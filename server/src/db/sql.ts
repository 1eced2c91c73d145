/** Returns SQL that formats the timestamptz `column` as `Date.prototype.toISOString` does. */
export function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** For a statement that always returns one row. */
export function getOnlyRow<Row>({ rows }: { rows: Row[] }): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}.`);
  }
  return row;
}
