import isEqual from 'fast-deep-equal';

/** Returns only the edited fields, so a save keeps what was pulled while the form was open. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => !isEqual(value, initialValues[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
