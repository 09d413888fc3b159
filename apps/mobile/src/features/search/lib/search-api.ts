import {
  api,
  type Cursor,
  CURSOR_PAGING,
  type ExportSearchApiArg,
  type SearchPage,
} from '@/shared/api';

export type SearchParams = ExportSearchApiArg;

export const { useSearchPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchPages: build.infiniteQuery<SearchPage, SearchParams, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['search'],
    }),
  }),
});
