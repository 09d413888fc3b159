export type Cursor = string | null;
export type Page<Item> = { items: Item[]; nextCursor: Cursor };

/** The `infiniteQueryOptions` of every paged route. The first page has no cursor. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
