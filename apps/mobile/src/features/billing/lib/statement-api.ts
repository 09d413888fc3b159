import { api, type Cursor, CURSOR_PAGING, type StatementLinePage } from '@/shared/api';

export type StatementKey = { partnerId: string; month: string; currency: string };

export function getStatementUrl({ partnerId, month, currency }: StatementKey): string {
  return `/billing/${partnerId}/${month}/${currency}`;
}

export const { usePageStatementLinesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pageStatementLines: build.infiniteQuery<StatementLinePage, StatementKey, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `${getStatementUrl(queryArg)}/lines`,
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['billing'],
    }),
  }),
});
