/** Compares plain data, such as the rows that a query gives anew though they have not changed. */
export function sameData(a: object | null, b: object | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b)
}
