/** Returns the fields of `values` that differ from `initialValues`, so a PATCH leaves the rest. */
export function getChangedFields<Values extends object>(
  values: Values,
  initialValues: Partial<Values>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
