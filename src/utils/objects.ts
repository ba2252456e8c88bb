export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => initialValues[name as keyof Values] !== value,
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Indexes `rows` in their order. Of two rows with one id, the later is kept. */
export function indexById<Row extends {id: string}>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}
