import {
  api,
  type AuditPage,
  type Cursor,
  CURSOR_PAGING,
  type ListAuditEntriesApiArg,
} from '@/shared/api';

export const { useListAuditPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listAuditPages: build.infiniteQuery<AuditPage, ListAuditEntriesApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/audit-entries',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['audit'],
    }),
  }),
});
