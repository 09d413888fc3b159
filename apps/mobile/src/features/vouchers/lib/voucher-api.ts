import {
  api,
  type Cursor,
  CURSOR_PAGING,
  type ListVouchersApiArg,
  type VoucherPage,
} from '@/shared/api';

export const { useVoucherPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    voucherPages: build.infiniteQuery<VoucherPage, ListVouchersApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { partnerId, ...filters }, pageParam }) => ({
        url: `/partners/${partnerId}/vouchers`,
        params: { ...filters, cursor: pageParam },
      }),
      providesTags: ['vouchers'],
    }),
  }),
});
