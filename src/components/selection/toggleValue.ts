/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value]
}
