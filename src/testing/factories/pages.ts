export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor }
}
