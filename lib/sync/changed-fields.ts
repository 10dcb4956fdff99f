/**
 * Returns the entries of `changes` that differ from `row`, so that other phones' edits of the
 * other fields survive. Null when there is none.
 */
export function pickChangedFields<Fields extends object>(
  row: NoInfer<Fields>,
  changes: Fields,
): Partial<Fields> | null {
  const entries = Object.entries(changes).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name as keyof Fields]),
  );
  return entries.length === 0 ? null : (Object.fromEntries(entries) as Partial<Fields>);
}
