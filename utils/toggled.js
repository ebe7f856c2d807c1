/** A copy of `set` that has `value` only if `set` lacks it. */
export function toggled(set, value) {
  const copy = new Set(set);
  if (!copy.delete(value)) copy.add(value);
  return copy;
}
