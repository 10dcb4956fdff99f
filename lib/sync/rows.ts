type Row = { id: string };

export function findRow<Value extends Row>(
  rows: readonly Value[] | undefined,
  id: string,
): Value | undefined {
  return rows?.find((row) => row.id === id);
}

/** Appends the rows of `newRows` whose id `rows` does not have. */
export function addMissingRows<Value extends Row>(
  rows: readonly Value[],
  newRows: readonly Value[],
): Value[] {
  return [...rows, ...newRows.filter(({ id }) => !findRow(rows, id))];
}

export function updateRow<Value extends Row>(
  rows: readonly Value[],
  id: string,
  update: (row: Value) => Value,
): Value[] {
  return rows.map((row) => (row.id === id ? update(row) : row));
}

export function upsertRow<Value extends Row>(rows: readonly Value[], newRow: Value): Value[] {
  return findRow(rows, newRow.id) ? updateRow(rows, newRow.id, () => newRow) : [...rows, newRow];
}

export function removeRow<Value extends Row>(rows: readonly Value[], id: string): Value[] {
  return rows.filter((row) => row.id !== id);
}
