/** Equal for names that differ only in case, spaces or the invisible joiners of a Devanagari keyboard. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200d]+/g, '')
    .toLowerCase()
}

export function nameMatches(name: string, search: string): boolean {
  return nameKey(name).includes(nameKey(search))
}

let collator: Intl.Collator | undefined

/** One collator serves every sort: on Hermes, making one for each comparison takes seconds. */
export function sortByName<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  const { compare } = (collator ??= new Intl.Collator('en', { numeric: true }))
  return [...items].sort((a, b) => compare(nameOf(a), nameOf(b)))
}
