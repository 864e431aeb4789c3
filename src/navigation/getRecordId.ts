/**
 * The `getId` of a screen that a link can open for a record. A link to another record then opens a
 * new screen, instead of giving the state of the current one to that record.
 */
export function getRecordId({ params = {} }: { params?: object }): string {
  return Object.entries(params)
    .filter(([name]) => name.endsWith('Id'))
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join()
}
