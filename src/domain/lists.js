/** Returns values without value if it was present, and with it at the end otherwise. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
