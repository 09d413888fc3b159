import { baseApi as api } from './base-api';
export const addTagTypes = [
  'health',
  'auth',
  'lounges',
  'billing',
  'users',
  'devices',
  'partners',
  'contracts',
  'vouchers',
  'search',
  'traffic',
  'audit',
  'visits',
  'review',
  'sync',
  'flights',
  'live',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.login }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['auth'],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/auth/me` }),
        providesTags: ['auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: 'POST',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['auth'],
      }),
      listLounges: build.query<ListLoungesApiResponse, ListLoungesApiArg>({
        query: () => ({ url: `/lounges` }),
        providesTags: ['lounges'],
      }),
      createLounge: build.mutation<CreateLoungeApiResponse, CreateLoungeApiArg>({
        query: (queryArg) => ({ url: `/lounges`, method: 'POST', body: queryArg.loungeInput }),
        invalidatesTags: ['lounges'],
      }),
      updateLounge: build.mutation<UpdateLoungeApiResponse, UpdateLoungeApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}`,
          method: 'PUT',
          body: queryArg.loungeUpdate,
        }),
        invalidatesTags: ['lounges'],
      }),
      setLoungeLocation: build.mutation<SetLoungeLocationApiResponse, SetLoungeLocationApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/location`,
          method: 'POST',
          body: queryArg.locationInput,
        }),
        invalidatesTags: ['lounges'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({ url: `/time-zones` }),
        providesTags: ['lounges'],
      }),
      getSetupStatus: build.query<GetSetupStatusApiResponse, GetSetupStatusApiArg>({
        query: () => ({ url: `/setup-status` }),
        providesTags: ['lounges'],
      }),
      getBillingOverview: build.query<GetBillingOverviewApiResponse, GetBillingOverviewApiArg>({
        query: (queryArg) => ({
          url: `/billing`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['billing'],
      }),
      getPartnerMonth: build.query<GetPartnerMonthApiResponse, GetPartnerMonthApiArg>({
        query: (queryArg) => ({
          url: `/billing/${encodeURIComponent(String(queryArg.partnerId))}/${encodeURIComponent(String(queryArg.month))}`,
        }),
        providesTags: ['billing'],
      }),
      closeBillingMonth: build.mutation<CloseBillingMonthApiResponse, CloseBillingMonthApiArg>({
        query: (queryArg) => ({
          url: `/billing/${encodeURIComponent(String(queryArg.partnerId))}/${encodeURIComponent(String(queryArg.month))}/close`,
          method: 'POST',
          body: queryArg.monthClosing,
        }),
        invalidatesTags: ['billing'],
      }),
      listStatementLines: build.query<ListStatementLinesApiResponse, ListStatementLinesApiArg>({
        query: (queryArg) => ({
          url: `/billing/${encodeURIComponent(String(queryArg.partnerId))}/${encodeURIComponent(String(queryArg.month))}/${encodeURIComponent(String(queryArg.currency))}/lines`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['billing'],
      }),
      exportStatementPdf: build.query<ExportStatementPdfApiResponse, ExportStatementPdfApiArg>({
        query: (queryArg) => ({
          url: `/billing/${encodeURIComponent(String(queryArg.partnerId))}/${encodeURIComponent(String(queryArg.month))}/${encodeURIComponent(String(queryArg.currency))}/statement.pdf`,
        }),
        providesTags: ['billing'],
      }),
      exportStatementCsv: build.query<ExportStatementCsvApiResponse, ExportStatementCsvApiArg>({
        query: (queryArg) => ({
          url: `/billing/${encodeURIComponent(String(queryArg.partnerId))}/${encodeURIComponent(String(queryArg.month))}/${encodeURIComponent(String(queryArg.currency))}/statement.csv`,
        }),
        providesTags: ['billing'],
      }),
      getVisitCharge: build.query<GetVisitChargeApiResponse, GetVisitChargeApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/charge`,
        }),
        providesTags: ['billing'],
      }),
      createBillingAdjustment: build.mutation<
        CreateBillingAdjustmentApiResponse,
        CreateBillingAdjustmentApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/adjustments`,
          method: 'POST',
          body: queryArg.adjustmentInput,
        }),
        invalidatesTags: ['billing'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ['users'],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({ url: `/users`, method: 'POST', body: queryArg.userInput }),
        invalidatesTags: ['users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ['users'],
      }),
      setUserActive: build.mutation<SetUserActiveApiResponse, SetUserActiveApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/active`,
          method: 'PUT',
          body: queryArg.userActivation,
        }),
        invalidatesTags: ['users'],
      }),
      sendInvitation: build.mutation<SendInvitationApiResponse, SendInvitationApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/invitation`,
          method: 'POST',
        }),
        invalidatesTags: ['users'],
      }),
      acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
        query: (queryArg) => ({
          url: `/auth/invitation`,
          method: 'POST',
          body: queryArg.invitationAcceptance,
        }),
        invalidatesTags: ['users'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/devices`,
        }),
        providesTags: ['devices'],
      }),
      saveDevice: build.mutation<SaveDeviceApiResponse, SaveDeviceApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/devices`,
          method: 'PUT',
          body: queryArg.deviceInput,
        }),
        invalidatesTags: ['devices'],
      }),
      deleteDevice: build.mutation<DeleteDeviceApiResponse, DeleteDeviceApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['devices'],
      }),
      listPartners: build.query<ListPartnersApiResponse, ListPartnersApiArg>({
        query: () => ({ url: `/partners` }),
        providesTags: ['partners'],
      }),
      createPartner: build.mutation<CreatePartnerApiResponse, CreatePartnerApiArg>({
        query: (queryArg) => ({ url: `/partners`, method: 'POST', body: queryArg.partnerInput }),
        invalidatesTags: ['partners'],
      }),
      getPartner: build.query<GetPartnerApiResponse, GetPartnerApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}`,
        }),
        providesTags: ['partners'],
      }),
      updatePartner: build.mutation<UpdatePartnerApiResponse, UpdatePartnerApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}`,
          method: 'PUT',
          body: queryArg.partnerUpdate,
        }),
        invalidatesTags: ['partners'],
      }),
      deactivatePartner: build.mutation<DeactivatePartnerApiResponse, DeactivatePartnerApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/deactivate`,
          method: 'POST',
        }),
        invalidatesTags: ['partners'],
      }),
      reactivatePartner: build.mutation<ReactivatePartnerApiResponse, ReactivatePartnerApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/reactivate`,
          method: 'POST',
        }),
        invalidatesTags: ['partners'],
      }),
      createContract: build.mutation<CreateContractApiResponse, CreateContractApiArg>({
        query: (queryArg) => ({ url: `/contracts`, method: 'POST', body: queryArg.contractCreate }),
        invalidatesTags: ['contracts'],
      }),
      getContract: build.query<GetContractApiResponse, GetContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.contractId))}`,
        }),
        providesTags: ['contracts'],
      }),
      updateContract: build.mutation<UpdateContractApiResponse, UpdateContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.contractId))}`,
          method: 'PUT',
          body: queryArg.contractUpdate,
        }),
        invalidatesTags: ['contracts'],
      }),
      previewContractRepricing: build.mutation<
        PreviewContractRepricingApiResponse,
        PreviewContractRepricingApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.contractId))}/repricing-preview`,
          method: 'POST',
          body: queryArg.priceInput,
        }),
        invalidatesTags: ['contracts'],
      }),
      changeContractPrice: build.mutation<
        ChangeContractPriceApiResponse,
        ChangeContractPriceApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.contractId))}/price-change`,
          method: 'POST',
          body: queryArg.priceChange,
        }),
        invalidatesTags: ['contracts'],
      }),
      listVouchers: build.query<ListVouchersApiResponse, ListVouchersApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/vouchers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            status: queryArg.status,
          },
        }),
        providesTags: ['vouchers'],
      }),
      voidVoucher: build.mutation<VoidVoucherApiResponse, VoidVoucherApiArg>({
        query: (queryArg) => ({
          url: `/vouchers/${encodeURIComponent(String(queryArg.voucherId))}/void`,
          method: 'POST',
        }),
        invalidatesTags: ['vouchers'],
      }),
      issueVoucherBatch: build.mutation<IssueVoucherBatchApiResponse, IssueVoucherBatchApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/voucher-batches`,
          method: 'POST',
          body: queryArg.voucherBatchCreate,
        }),
        invalidatesTags: ['vouchers'],
      }),
      getVoucherBatch: build.query<GetVoucherBatchApiResponse, GetVoucherBatchApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/voucher-batches/${encodeURIComponent(String(queryArg.batchId))}`,
        }),
        providesTags: ['vouchers'],
      }),
      previewVoucherImport: build.mutation<
        PreviewVoucherImportApiResponse,
        PreviewVoucherImportApiArg
      >({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/vouchers/import/preview`,
          method: 'POST',
          body: queryArg.csvUpload,
        }),
        invalidatesTags: ['vouchers'],
      }),
      importVouchers: build.mutation<ImportVouchersApiResponse, ImportVouchersApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/vouchers/import`,
          method: 'POST',
          body: queryArg.csvUpload,
        }),
        invalidatesTags: ['vouchers'],
      }),
      searchVisits: build.query<SearchVisitsApiResponse, SearchVisitsApiArg>({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            fromDay: queryArg.fromDay,
            toDay: queryArg.toDay,
            loungeId: queryArg.loungeId,
            verdict: queryArg.verdict,
            agentId: queryArg.agentId,
          },
        }),
        providesTags: ['search'],
      }),
      exportSearch: build.query<ExportSearchApiResponse, ExportSearchApiArg>({
        query: (queryArg) => ({
          url: `/search/export`,
          params: {
            query: queryArg.query,
            fromDay: queryArg.fromDay,
            toDay: queryArg.toDay,
            loungeId: queryArg.loungeId,
            verdict: queryArg.verdict,
            agentId: queryArg.agentId,
          },
        }),
        providesTags: ['search'],
      }),
      listSearchAgents: build.query<ListSearchAgentsApiResponse, ListSearchAgentsApiArg>({
        query: () => ({ url: `/search/agents` }),
        providesTags: ['search'],
      }),
      getVisitDetail: build.query<GetVisitDetailApiResponse, GetVisitDetailApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/detail`,
        }),
        providesTags: ['search'],
      }),
      getTraffic: build.query<GetTrafficApiResponse, GetTrafficApiArg>({
        query: (queryArg) => ({
          url: `/traffic`,
          params: {
            loungeId: queryArg.loungeId,
            day: queryArg.day,
          },
        }),
        providesTags: ['traffic'],
      }),
      listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            entity: queryArg.entity,
            action: queryArg.action,
            userId: queryArg.userId,
            since: queryArg.since,
            until: queryArg.until,
          },
        }),
        providesTags: ['audit'],
      }),
      voidAuditEntry: build.mutation<VoidAuditEntryApiResponse, VoidAuditEntryApiArg>({
        query: (queryArg) => ({
          url: `/audit-entries/${encodeURIComponent(String(queryArg.entryId))}/void`,
          method: 'POST',
          body: queryArg.auditVoidInput,
        }),
        invalidatesTags: ['audit'],
      }),
      createVisit: build.mutation<CreateVisitApiResponse, CreateVisitApiArg>({
        query: (queryArg) => ({ url: `/visits`, method: 'POST', body: queryArg.visitCreate }),
        invalidatesTags: ['visits'],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({ url: `/visits/${encodeURIComponent(String(queryArg.visitId))}` }),
        providesTags: ['visits'],
      }),
      getWrittenVisit: build.query<GetWrittenVisitApiResponse, GetWrittenVisitApiArg>({
        query: (queryArg) => ({
          url: `/desk-writes/${encodeURIComponent(String(queryArg.writeId))}`,
        }),
        providesTags: ['visits'],
      }),
      listDeskVisits: build.query<ListDeskVisitsApiResponse, ListDeskVisitsApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/visits`,
        }),
        providesTags: ['visits'],
      }),
      checkOutVisit: build.mutation<CheckOutVisitApiResponse, CheckOutVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/checkout`,
          method: 'POST',
          body: queryArg.deskWrite,
        }),
        invalidatesTags: ['visits'],
      }),
      reopenVisit: build.mutation<ReopenVisitApiResponse, ReopenVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/reopen`,
          method: 'POST',
          body: queryArg.deskWrite,
        }),
        invalidatesTags: ['visits'],
      }),
      addVisitGuests: build.mutation<AddVisitGuestsApiResponse, AddVisitGuestsApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/guests`,
          method: 'POST',
          body: queryArg.guestAddition,
        }),
        invalidatesTags: ['visits'],
      }),
      approveOverride: build.mutation<ApproveOverrideApiResponse, ApproveOverrideApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/approvals`,
          method: 'POST',
          body: queryArg.approvalRequest,
        }),
        invalidatesTags: ['visits'],
      }),
      listFlaggedVisits: build.query<ListFlaggedVisitsApiResponse, ListFlaggedVisitsApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/review`,
        }),
        providesTags: ['review'],
      }),
      countFlaggedVisits: build.query<CountFlaggedVisitsApiResponse, CountFlaggedVisitsApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/review/count`,
        }),
        providesTags: ['review'],
      }),
      acceptVisits: build.mutation<AcceptVisitsApiResponse, AcceptVisitsApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/review/accept`,
          method: 'POST',
          body: queryArg.bulkAcceptance,
        }),
        invalidatesTags: ['review'],
      }),
      acceptVisit: build.mutation<AcceptVisitApiResponse, AcceptVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/accept`,
          method: 'POST',
          body: queryArg.visitAcceptance,
        }),
        invalidatesTags: ['review'],
      }),
      listContractOptions: build.query<ListContractOptionsApiResponse, ListContractOptionsApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/contract-options`,
        }),
        providesTags: ['review'],
      }),
      correctVisit: build.mutation<CorrectVisitApiResponse, CorrectVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/correct`,
          method: 'POST',
          body: queryArg.visitCorrection,
        }),
        invalidatesTags: ['review'],
      }),
      voidVisit: build.mutation<VoidVisitApiResponse, VoidVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.visitId))}/void`,
          method: 'POST',
          body: queryArg.visitVoid,
        }),
        invalidatesTags: ['review'],
      }),
      syncPolicy: build.query<SyncPolicyApiResponse, SyncPolicyApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          params: {
            loungeId: queryArg.loungeId,
            since: queryArg.since,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['sync'],
      }),
      listFlights: build.query<ListFlightsApiResponse, ListFlightsApiArg>({
        query: (queryArg) => ({
          url: `/flights`,
          params: {
            loungeId: queryArg.loungeId,
            flightNo: queryArg.flightNo,
            date: queryArg.date,
          },
        }),
        providesTags: ['flights'],
      }),
      feedFlights: build.mutation<FeedFlightsApiResponse, FeedFlightsApiArg>({
        query: (queryArg) => ({ url: `/flights`, method: 'PUT', body: queryArg.flightFeedInput }),
        invalidatesTags: ['flights'],
      }),
      setFlight: build.mutation<SetFlightApiResponse, SetFlightApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/flights`,
          method: 'PUT',
          body: queryArg.flightEdit,
        }),
        invalidatesTags: ['flights'],
      }),
      describeLiveUpdates: build.query<DescribeLiveUpdatesApiResponse, DescribeLiveUpdatesApiArg>({
        query: () => ({ url: `/live` }),
        providesTags: ['live'],
      }),
      previewFlightImport: build.mutation<
        PreviewFlightImportApiResponse,
        PreviewFlightImportApiArg
      >({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/flights/import/preview`,
          method: 'POST',
          body: queryArg.csvUpload,
        }),
        invalidatesTags: ['flights'],
      }),
      importFlights: build.mutation<ImportFlightsApiResponse, ImportFlightsApiArg>({
        query: (queryArg) => ({
          url: `/lounges/${encodeURIComponent(String(queryArg.loungeId))}/flights/import`,
          method: 'POST',
          body: queryArg.csvUpload,
        }),
        invalidatesTags: ['flights'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type LogInApiResponse = /** status 200 Successful Response */ SessionTokens;
export type LogInApiArg = {
  login: Login;
};
export type RefreshSessionApiResponse = /** status 200 Successful Response */ SessionTokens;
export type RefreshSessionApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type GetCurrentUserApiResponse = /** status 200 Successful Response */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ListLoungesApiResponse = /** status 200 Successful Response */ Lounge[];
export type ListLoungesApiArg = void;
export type CreateLoungeApiResponse = /** status 201 Successful Response */ Lounge;
export type CreateLoungeApiArg = {
  loungeInput: LoungeInput;
};
export type UpdateLoungeApiResponse = /** status 200 Successful Response */ Lounge;
export type UpdateLoungeApiArg = {
  loungeId: string;
  loungeUpdate: LoungeUpdate;
};
export type SetLoungeLocationApiResponse = /** status 200 Successful Response */ Lounge;
export type SetLoungeLocationApiArg = {
  loungeId: string;
  locationInput: LocationInput;
};
export type ListTimeZonesApiResponse = /** status 200 Successful Response */ string[];
export type ListTimeZonesApiArg = void;
export type GetSetupStatusApiResponse = /** status 200 Successful Response */ SetupStatus;
export type GetSetupStatusApiArg = void;
export type GetBillingOverviewApiResponse = /** status 200 Successful Response */ BillingOverview;
export type GetBillingOverviewApiArg = {
  month: string;
};
export type GetPartnerMonthApiResponse = /** status 200 Successful Response */ PartnerMonth;
export type GetPartnerMonthApiArg = {
  partnerId: string;
  month: string;
};
export type CloseBillingMonthApiResponse = /** status 200 Successful Response */ PartnerMonth;
export type CloseBillingMonthApiArg = {
  partnerId: string;
  month: string;
  monthClosing: MonthClosing;
};
export type ListStatementLinesApiResponse = /** status 200 Successful Response */ StatementLinePage;
export type ListStatementLinesApiArg = {
  partnerId: string;
  month: string;
  currency: string;
  cursor?: string | null;
  limit?: number;
};
export type ExportStatementPdfApiResponse = unknown;
export type ExportStatementPdfApiArg = {
  partnerId: string;
  month: string;
  currency: string;
};
export type ExportStatementCsvApiResponse = unknown;
export type ExportStatementCsvApiArg = {
  partnerId: string;
  month: string;
  currency: string;
};
export type GetVisitChargeApiResponse = /** status 200 Successful Response */ VisitCharge;
export type GetVisitChargeApiArg = {
  visitId: string;
};
export type CreateBillingAdjustmentApiResponse = /** status 200 Successful Response */ VisitCharge;
export type CreateBillingAdjustmentApiArg = {
  visitId: string;
  adjustmentInput: AdjustmentInput;
};
export type ListUsersApiResponse = /** status 200 Successful Response */ User[];
export type ListUsersApiArg = void;
export type InviteUserApiResponse = /** status 201 Successful Response */ User;
export type InviteUserApiArg = {
  userInput: UserInput;
};
export type UpdateUserApiResponse = /** status 200 Successful Response */ User;
export type UpdateUserApiArg = {
  userId: string;
  userUpdate: UserUpdate;
};
export type SetUserActiveApiResponse = /** status 200 Successful Response */ User;
export type SetUserActiveApiArg = {
  userId: string;
  userActivation: UserActivation;
};
export type SendInvitationApiResponse = /** status 200 Successful Response */ User;
export type SendInvitationApiArg = {
  userId: string;
};
export type AcceptInvitationApiResponse = /** status 200 Successful Response */ SessionTokens;
export type AcceptInvitationApiArg = {
  invitationAcceptance: InvitationAcceptance;
};
export type ListDevicesApiResponse = /** status 200 Successful Response */ Device[];
export type ListDevicesApiArg = {
  loungeId: string;
};
export type SaveDeviceApiResponse = /** status 200 Successful Response */ Device;
export type SaveDeviceApiArg = {
  loungeId: string;
  deviceInput: DeviceInput;
};
export type DeleteDeviceApiResponse = unknown;
export type DeleteDeviceApiArg = {
  loungeId: string;
  deviceId: string;
};
export type ListPartnersApiResponse = /** status 200 Successful Response */ PartnerOverview[];
export type ListPartnersApiArg = void;
export type CreatePartnerApiResponse = /** status 201 Successful Response */ Partner;
export type CreatePartnerApiArg = {
  partnerInput: PartnerInput;
};
export type GetPartnerApiResponse = /** status 200 Successful Response */ PartnerOverview;
export type GetPartnerApiArg = {
  partnerId: string;
};
export type UpdatePartnerApiResponse = /** status 200 Successful Response */ Partner;
export type UpdatePartnerApiArg = {
  partnerId: string;
  partnerUpdate: PartnerUpdate;
};
export type DeactivatePartnerApiResponse = /** status 200 Successful Response */ Partner;
export type DeactivatePartnerApiArg = {
  partnerId: string;
};
export type ReactivatePartnerApiResponse = /** status 200 Successful Response */ Partner;
export type ReactivatePartnerApiArg = {
  partnerId: string;
};
export type CreateContractApiResponse = /** status 201 Successful Response */ Contract;
export type CreateContractApiArg = {
  contractCreate: ContractCreate;
};
export type GetContractApiResponse = /** status 200 Successful Response */ Contract;
export type GetContractApiArg = {
  contractId: string;
};
export type UpdateContractApiResponse = /** status 200 Successful Response */ Contract;
export type UpdateContractApiArg = {
  contractId: string;
  contractUpdate: ContractUpdate;
};
export type PreviewContractRepricingApiResponse =
  /** status 200 Successful Response */ RepricingPreview;
export type PreviewContractRepricingApiArg = {
  contractId: string;
  priceInput: PriceInput;
};
export type ChangeContractPriceApiResponse = /** status 201 Successful Response */ Contract;
export type ChangeContractPriceApiArg = {
  contractId: string;
  priceChange: PriceChange;
};
export type ListVouchersApiResponse = /** status 200 Successful Response */ VoucherPage;
export type ListVouchersApiArg = {
  partnerId: string;
  cursor?: string | null;
  limit?: number;
  query?: string;
  status?: VoucherStatus | null;
};
export type VoidVoucherApiResponse = /** status 200 Successful Response */ Voucher;
export type VoidVoucherApiArg = {
  voucherId: string;
};
export type IssueVoucherBatchApiResponse = /** status 201 Successful Response */ VoucherBatch;
export type IssueVoucherBatchApiArg = {
  partnerId: string;
  voucherBatchCreate: VoucherBatchCreate;
};
export type GetVoucherBatchApiResponse = /** status 200 Successful Response */ VoucherBatch;
export type GetVoucherBatchApiArg = {
  partnerId: string;
  batchId: string;
};
export type PreviewVoucherImportApiResponse =
  /** status 200 Successful Response */ VoucherImportPreview;
export type PreviewVoucherImportApiArg = {
  partnerId: string;
  csvUpload: CsvUpload;
};
export type ImportVouchersApiResponse = /** status 201 Successful Response */ ImportResult;
export type ImportVouchersApiArg = {
  partnerId: string;
  csvUpload: CsvUpload;
};
export type SearchVisitsApiResponse = /** status 200 Successful Response */ SearchPage;
export type SearchVisitsApiArg = {
  cursor?: string | null;
  limit?: number;
  query?: string;
  /** Included; in each lounge's zone. */
  fromDay?: string | null;
  /** Included; in each lounge's zone. */
  toDay?: string | null;
  /** Default: all of the caller's. */
  loungeId?: string | null;
  verdict?: Verdict | null;
  agentId?: string | null;
};
export type ExportSearchApiResponse = unknown;
export type ExportSearchApiArg = {
  query?: string;
  /** Included; in each lounge's zone. */
  fromDay?: string | null;
  /** Included; in each lounge's zone. */
  toDay?: string | null;
  /** Default: all of the caller's. */
  loungeId?: string | null;
  verdict?: Verdict | null;
  agentId?: string | null;
};
export type ListSearchAgentsApiResponse = /** status 200 Successful Response */ SearchAgent[];
export type ListSearchAgentsApiArg = void;
export type GetVisitDetailApiResponse = /** status 200 Successful Response */ VisitDetail;
export type GetVisitDetailApiArg = {
  visitId: string;
};
export type GetTrafficApiResponse = /** status 200 Successful Response */ TrafficReport;
export type GetTrafficApiArg = {
  loungeId: string;
  /** A calendar day in the lounge's time zone. */
  day: string;
};
export type ListAuditEntriesApiResponse = /** status 200 Successful Response */ AuditPage;
export type ListAuditEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
  entity?: AuditEntity | null;
  action?: AuditAction | null;
  userId?: string | null;
  /** Included. */
  since?: string | null;
  /** Excluded. */
  until?: string | null;
};
export type VoidAuditEntryApiResponse = /** status 200 Successful Response */ AuditEntry;
export type VoidAuditEntryApiArg = {
  entryId: number;
  auditVoidInput: AuditVoidInput;
};
export type CreateVisitApiResponse =
  /** status 200 Replay */ Visit | /** status 201 Successful Response */ Visit;
export type CreateVisitApiArg = {
  visitCreate: VisitCreate;
};
export type GetVisitApiResponse = /** status 200 Successful Response */ Visit;
export type GetVisitApiArg = {
  visitId: string;
};
export type GetWrittenVisitApiResponse = /** status 200 Successful Response */ Visit;
export type GetWrittenVisitApiArg = {
  writeId: string;
};
export type ListDeskVisitsApiResponse = /** status 200 Successful Response */ VisitList;
export type ListDeskVisitsApiArg = {
  loungeId: string;
};
export type CheckOutVisitApiResponse = /** status 200 Successful Response */ Visit;
export type CheckOutVisitApiArg = {
  visitId: string;
  deskWrite: DeskWrite;
};
export type ReopenVisitApiResponse = /** status 200 Successful Response */ Visit;
export type ReopenVisitApiArg = {
  visitId: string;
  deskWrite: DeskWrite;
};
export type AddVisitGuestsApiResponse = /** status 200 Successful Response */ Visit;
export type AddVisitGuestsApiArg = {
  visitId: string;
  guestAddition: GuestAddition;
};
export type ApproveOverrideApiResponse = /** status 200 Successful Response */ Approval;
export type ApproveOverrideApiArg = {
  loungeId: string;
  approvalRequest: ApprovalRequest;
};
export type ListFlaggedVisitsApiResponse = /** status 200 Successful Response */ ReviewList;
export type ListFlaggedVisitsApiArg = {
  loungeId: string;
};
export type CountFlaggedVisitsApiResponse = /** status 200 Successful Response */ ReviewCount;
export type CountFlaggedVisitsApiArg = {
  loungeId: string;
};
export type AcceptVisitsApiResponse = /** status 200 Successful Response */ VisitList;
export type AcceptVisitsApiArg = {
  loungeId: string;
  bulkAcceptance: BulkAcceptance;
};
export type AcceptVisitApiResponse = /** status 200 Successful Response */ Visit;
export type AcceptVisitApiArg = {
  visitId: string;
  visitAcceptance: VisitAcceptance;
};
export type ListContractOptionsApiResponse =
  /** status 200 Successful Response */ ContractOptionList;
export type ListContractOptionsApiArg = {
  visitId: string;
};
export type CorrectVisitApiResponse = /** status 200 Successful Response */ Visit;
export type CorrectVisitApiArg = {
  visitId: string;
  visitCorrection: VisitCorrection;
};
export type VoidVisitApiResponse = /** status 200 Successful Response */ Visit;
export type VoidVisitApiArg = {
  visitId: string;
  visitVoid: VisitVoid;
};
export type SyncPolicyApiResponse = /** status 200 Successful Response */ SyncPage;
export type SyncPolicyApiArg = {
  loungeId: string;
  since?: string | null;
  limit?: number;
};
export type ListFlightsApiResponse = /** status 200 Successful Response */ FlightList;
export type ListFlightsApiArg = {
  loungeId: string;
  flightNo?: string | null;
  date?: string | null;
};
export type FeedFlightsApiResponse = /** status 200 Successful Response */ FlightFeedResult;
export type FeedFlightsApiArg = {
  flightFeedInput: FlightFeedInput;
};
export type SetFlightApiResponse = /** status 200 Successful Response */ Flight;
export type SetFlightApiArg = {
  loungeId: string;
  flightEdit: FlightEdit;
};
export type DescribeLiveUpdatesApiResponse = unknown;
export type DescribeLiveUpdatesApiArg = void;
export type PreviewFlightImportApiResponse =
  /** status 200 Successful Response */ FlightImportPreview;
export type PreviewFlightImportApiArg = {
  loungeId: string;
  csvUpload: CsvUpload;
};
export type ImportFlightsApiResponse = /** status 201 Successful Response */ ImportResult;
export type ImportFlightsApiArg = {
  loungeId: string;
  csvUpload: CsvUpload;
};
export type Health = {
  status: 'ok';
};
export type FieldError = {
  field: string;
  code: string;
  message: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors: FieldError[];
};
export type Role = 'agent' | 'supervisor' | 'admin';
export type CurrentUser = {
  id: string;
  email: string;
  name: string;
  role: Role;
  loungeIds: string[];
};
export type SessionTokens = {
  accessToken: string;
  refreshToken: string;
  /** Keep it after sign-out and send it with this account's next sign-in: other people's failed attempts then can't block this device. */
  deviceToken: string;
  user: CurrentUser;
};
export type Login = {
  email: string;
  password: string;
  /** The last one received for this account. Ignored if invalid. */
  deviceToken?: string | null;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type Lounge = {
  id: string;
  name: string;
  airportIata: string;
  terminal: string;
  capacity: number;
  lat: number | null;
  lng: number | null;
  radiusM: number;
  timezone: string;
};
export type LoungeInput = {
  name: string;
  airportIata: string;
  terminal: string;
  capacity: number;
  timezone: string;
};
export type LoungeUpdate = {
  name: string;
  airportIata: string;
  terminal: string;
  capacity: number;
  timezone: string;
  /** When set, the values that the edit started from. */
  expectedValues?: LoungeInput | null;
};
export type LocationInput = {
  lat: number;
  lng: number;
  accuracyM: number;
};
export type SetupStatus = {
  hasLounge: boolean;
  hasLocation: boolean;
  hasPartner: boolean;
  hasContract: boolean;
  hasStaff: boolean;
  hasFlights: boolean;
};
export type BillingTotal = {
  currency: string;
  amount: string;
  visitCount: number;
};
export type BillingPartner = {
  id: string;
  name: string;
  code: string;
  colour: string;
};
export type PeriodState = 'open' | 'closed';
export type BillingOverviewItem = {
  partner: BillingPartner;
  state: PeriodState;
  flaggedCount: number;
  totals: BillingTotal[];
};
export type BillingOverview = {
  month: string;
  totals: BillingTotal[];
  items: BillingOverviewItem[];
  /** The oldest month before this one in which a partner has unclosed lines. */
  earlierOpenMonth: string | null;
};
export type FlaggedLounge = {
  loungeId: string;
  loungeName: string;
  flaggedCount: number;
};
export type Operator = {
  name: string;
  address: string;
};
export type StatementSubtotal = {
  loungeId: string;
  loungeName: string;
  airportIata: string;
  timezone: string;
  contractId: string;
  contractName: string;
  visitRate: string;
  guestFee: string;
  visitCount: number;
  guestsFree: number;
  guestsBilled: number;
  guestsPaidAtDesk: number;
  amount: string;
};
export type StatementAdjustment = {
  id: string;
  visitId: string;
  customerName: string;
  visitDay: string;
  originalStatementNumber: string;
  reason: string;
  /** Negative for a credit. */
  amount: string;
};
export type Statement = {
  periodId: string;
  month: string;
  currency: string;
  operator: Operator;
  partnerName: string;
  partnerCode: string;
  /** Null while the month is open. */
  statementNumber: string | null;
  closedAt: string | null;
  visitCount: number;
  guestsFree: number;
  guestsBilled: number;
  guestsPaidAtDesk: number;
  visitAmount: string;
  guestAmount: string;
  adjustmentAmount: string;
  amount: string;
  subtotals: StatementSubtotal[];
  adjustments: StatementAdjustment[];
};
export type PartnerMonth = {
  partner: BillingPartner;
  month: string;
  state: PeriodState;
  hasEnded: boolean;
  closedAt: string | null;
  closedByName: string | null;
  flaggedLounges: FlaggedLounge[];
  /** One for each currency that has lines. */
  statements: Statement[];
};
export type ConfirmedTotal = {
  currency: string;
  amount: number | string;
};
export type MonthClosing = {
  /** The amounts that the admin confirmed. */
  totals: ConfirmedTotal[];
};
export type Verdict = 'admitted' | 'refused' | 'overridden';
export type StatementLine = {
  visitId: string;
  checkInAt: string;
  timezone: string;
  loungeName: string;
  contractName: string;
  customerName: string;
  docType: string;
  docNumber: string;
  flightNo: string | null;
  verdict: Verdict;
  isLate: boolean;
  guestsFree: number;
  guestsBilled: number;
  guestsPaidAtDesk: number;
  visitRate: string;
  guestAmount: string;
  amount: string;
};
export type StatementLinePage = {
  items: StatementLine[];
  nextCursor: string | null;
};
export type VisitCharge = {
  partner: BillingPartner;
  customerName: string;
  visitDay: string;
  statementNumber: string;
  currency: string;
  billedAmount: string;
  /** The billed amount after credits and debits. */
  netAmount: string;
  /** The month that a new credit or debit goes to. */
  adjustmentMonth: string;
};
export type AdjustmentKind = 'credit' | 'debit';
export type AdjustmentInput = {
  /** The idempotency key. */
  id: string;
  kind: AdjustmentKind;
  amount: number | string;
  reason: string;
};
export type InvitationStatus = {
  expiresAt: string;
  /** Null when the e-mail could not be sent. */
  sentAt: string | null;
};
export type User = {
  id: string;
  email: string;
  name: string;
  role: Role;
  loungeIds: string[];
  active: boolean;
  createdAt: string;
  hasPassword: boolean;
  invitation: InvitationStatus | null;
};
export type UserInput = {
  email: string;
  name: string;
  role: Role;
  loungeIds: string[];
};
export type UserUpdate = {
  email: string;
  name: string;
  role: Role;
  loungeIds: string[];
  /** When set, the values that the edit started from. */
  expectedValues?: UserInput | null;
};
export type UserActivation = {
  active: boolean;
};
export type InvitationAcceptance = {
  email: string;
  code: string;
  password: string;
};
export type Device = {
  id: string;
  loungeId: string;
  name: string;
  bleId: string;
  lastSeen: string;
};
export type DeviceInput = {
  name: string;
  bleId: string;
};
export type PartnerKind = 'airline' | 'loyalty' | 'card' | 'voucherIssuer' | 'other';
export type DocType = 'boardingPass' | 'loyaltyCard' | 'voucher' | 'membership';
export type ContractStatus = 'draft' | 'active' | 'expired';
export type Contract = {
  id: string;
  partnerId: string;
  name: string;
  loungeIds: string[];
  validFrom: string;
  validTo: string;
  docTypes: DocType[];
  cabins: string[];
  tiers: string[];
  guestAllowance: number;
  guestFee: string;
  visitRate: string;
  currency: string;
  maxStayH: number;
  nextDayCutoffTime: string | null;
  status: ContractStatus;
  version: number;
};
export type PartnerOverview = {
  id: string;
  name: string;
  code: string;
  colour: string;
  kind: PartnerKind;
  active: boolean;
  carrierAliases: string[];
  cardPrefixes: string[];
  version: number;
  contracts: Contract[];
  /** Admissions in each lounge's current month. */
  monthVisitCount: number;
};
export type Partner = {
  id: string;
  name: string;
  code: string;
  colour: string;
  kind: PartnerKind;
  active: boolean;
  carrierAliases: string[];
  cardPrefixes: string[];
};
export type PartnerInput = {
  name: string;
  code: string;
  colour: string;
  kind: PartnerKind;
  carrierAliases?: string[];
  cardPrefixes?: string[];
};
export type PartnerUpdate = {
  name: string;
  code: string;
  colour: string;
  kind: PartnerKind;
  carrierAliases?: string[];
  cardPrefixes?: string[];
  /** When set, the `version` that the edit started from. */
  expectedVersion?: number | null;
};
export type ContractCreate = {
  visitRate: string;
  guestFee: string;
  currency: string;
  name: string;
  loungeIds: string[];
  validFrom: string;
  validTo: string;
  docTypes: DocType[];
  cabins: string[];
  tiers: string[];
  guestAllowance: number;
  maxStayH: number;
  nextDayCutoffTime?: string | null;
  status: ContractStatus;
  partnerId: string;
};
export type ContractUpdate = {
  visitRate: string;
  guestFee: string;
  currency: string;
  name: string;
  loungeIds: string[];
  validFrom: string;
  validTo: string;
  docTypes: DocType[];
  cabins: string[];
  tiers: string[];
  guestAllowance: number;
  maxStayH: number;
  nextDayCutoffTime?: string | null;
  status: ContractStatus;
  /** The `version` that the edit started from. */
  expectedVersion: number;
};
export type RepricingDifference = {
  currency: string;
  currentAmount: string;
  newAmount: string;
  difference: string;
};
export type RepricingPreview = {
  /** Billed visits in open months whose price changes. */
  visitCount: number;
  /** Visits in closed months, which keep their price. */
  closedVisitCount: number;
  differences: RepricingDifference[];
};
export type PriceInput = {
  visitRate: string;
  guestFee: string;
  currency: string;
};
export type PriceChange = {
  visitRate: string;
  guestFee: string;
  currency: string;
  expectedVersion: number;
  effectiveFrom: string;
};
export type VoucherStatus = 'issued' | 'used' | 'void';
export type Voucher = {
  id: string;
  partnerId: string;
  code: string;
  validFrom: string;
  validTo: string;
  usesLeft: number;
  status: VoucherStatus;
  batchId: string | null;
  createdAt: string;
};
export type VoucherPage = {
  items: Voucher[];
  nextCursor: string | null;
  totalCount: number;
};
export type VoucherBatch = {
  id: string;
  vouchers: Voucher[];
};
export type VoucherBatchCreate = {
  /** Idempotency key: a replay returns the same vouchers. */
  id: string;
  voucherCount: number;
  useCount: number;
  validFrom: string;
  validTo: string;
};
export type ImportIssueCode =
  | 'missingColumn'
  | 'duplicateColumn'
  | 'noRows'
  | 'tooManyRows'
  | 'malformedRow'
  | 'extraCells'
  | 'missingValue'
  | 'duplicateRow'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'serialDate'
  | 'invalidTime'
  | 'ambiguousTime'
  | 'invalidCode'
  | 'roundedCode'
  | 'existingCode'
  | 'invalidUseCount'
  | 'endsBeforeStart'
  | 'invalidFlightNo'
  | 'invalidAirport'
  | 'otherAirport'
  | 'invalidGate'
  | 'invalidStatus';
export type ImportIssue = {
  code: ImportIssueCode;
  rowNumber: number | null;
  column: string | null;
  value: string | null;
  otherRowNumber: number | null;
};
export type VoucherImportRow = {
  code: string;
  validFrom: string;
  validTo: string;
  usesLeft: number;
};
export type VoucherImportPreview = {
  rowCount: number;
  issueCount: number;
  issues: ImportIssue[];
  ignoredColumns: string[];
  sampleRows: VoucherImportRow[];
};
export type DateOrder = 'dayFirst' | 'monthFirst';
export type CsvUpload = {
  fileName: string;
  content: string;
  dateOrder?: DateOrder | null;
};
export type ImportResult = {
  rowCount: number;
};
export type SearchResult = {
  id: string;
  customerName: string;
  docType: DocType;
  docNumber: string;
  flightNo: string | null;
  guestCount: number;
  verdict: Verdict;
  flagged: boolean;
  isVoid: boolean;
  checkInAt: string;
  loungeId: string;
  loungeName: string;
  timezone: string;
  partner: Partner | null;
};
export type SearchPage = {
  items: SearchResult[];
  nextCursor: string | null;
};
export type SearchAgent = {
  id: string;
  name: string;
};
export type VisitSource = 'camera' | 'bleReader' | 'wedge' | 'manual';
export type GuestFeeType = 'billedToPartner' | 'paidAtDesk';
export type VisitState = 'open' | 'closed' | 'refused';
export type Visit = {
  id: string;
  revision: number;
  loungeId: string;
  partnerId: string | null;
  contractId: string | null;
  docType: DocType;
  carrier: string | null;
  docNumber: string;
  customerName: string;
  flightNo: string | null;
  flightDate: string;
  fromAirport: string | null;
  toAirport: string | null;
  cabin: string | null;
  seat: string | null;
  tier: string | null;
  sequenceNumber: string | null;
  frequentFlyerCarrier: string | null;
  frequentFlyerNumber: string | null;
  source: VisitSource;
  guestsFree: number;
  guestsPaid: number;
  guestFeeType: GuestFeeType | null;
  guestAllowance: number;
  verdict: Verdict;
  reasons: (
    | 'noContract'
    | 'docTypeNotAccepted'
    | 'cabinOrTierNotEligible'
    | 'wrongAirport'
    | 'flightNotToday'
    | 'flightDeparted'
    | 'departsTooSoon'
    | 'duplicate'
    | 'voucherUnknown'
    | 'voucherVoid'
    | 'voucherNotYetValid'
    | 'voucherExpired'
    | 'voucherUsedUp'
    | 'guestAllowanceExceeded'
    | 'loungeFull'
  )[];
  overrideReason: string | null;
  agentId: string;
  approverId: string | null;
  state: VisitState;
  checkInAt: string;
  receivedAt: string;
  stayUntil: string;
  lastEntryAt: string;
  checkOutAt: string | null;
  capturedOffline: boolean;
  flagged: boolean;
  flagReasons: (
    | 'noContract'
    | 'docTypeNotAccepted'
    | 'cabinOrTierNotEligible'
    | 'wrongAirport'
    | 'flightNotToday'
    | 'flightDeparted'
    | 'departsTooSoon'
    | 'duplicate'
    | 'voucherUnknown'
    | 'voucherVoid'
    | 'voucherNotYetValid'
    | 'voucherExpired'
    | 'voucherUsedUp'
    | 'guestAllowanceExceeded'
    | 'loungeFull'
    | 'overrideNotAuthorized'
    | 'overrideWithoutContract'
    | 'datedInFuture'
    | 'datedTooFarBack'
    | 'guestFeeTypeMismatch'
  )[];
  voidedAt: string | null;
  voidReason: string | null;
};
export type VisitBilling = {
  month: string;
  state: PeriodState;
  statementNumber: string | null;
  closedAt: string | null;
  /** Null for an agent. */
  amount: string | null;
  currency: string;
  late: boolean;
};
export type AuditEntity =
  | 'visit'
  | 'lounge'
  | 'partner'
  | 'contract'
  | 'voucher'
  | 'voucherBatch'
  | 'flight'
  | 'flightBatch'
  | 'billingPeriod'
  | 'billingAdjustment'
  | 'search'
  | 'device'
  | 'user'
  | 'invitation'
  | 'password'
  | 'session'
  | 'auditEntry';
export type AuditAction =
  | 'create'
  | 'update'
  | 'delete'
  | 'admit'
  | 'refuse'
  | 'override'
  | 'checkout'
  | 'reopen'
  | 'void'
  | 'export';
export type AuditChange = {
  field: string;
  before: boolean | number | number | string | string[] | null;
  after: boolean | number | number | string | string[] | null;
};
export type AuditVoid = {
  at: string;
  userName: string | null;
  reason: string | null;
};
export type AuditEntry = {
  id: number;
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  at: string;
  /** Null for a job, the flight feed or the CLI. */
  userName: string | null;
  /** The name of the record that was written. */
  subjectName: string | null;
  /** The currency of the amounts in `changes`. */
  currency: string | null;
  changes: AuditChange[];
  reason: string | null;
  void: AuditVoid | null;
};
export type VisitDetail = {
  visit: Visit;
  loungeName: string;
  timezone: string;
  partner: Partner | null;
  contractName: string | null;
  agentName: string;
  approverName: string | null;
  /** A closed period locks the visit. */
  billing: VisitBilling | null;
  /** Oldest first. */
  auditTrail: AuditEntry[];
};
export type TrafficHour = {
  /** Admitted and overridden visits, without guests. */
  admissionCount: number;
  guestCount: number;
  refusalCount: number;
  startsAt: string;
  /** Null for an hour that has not begun. */
  peakOccupancy: number | null;
};
export type PartnerTraffic = {
  /** Null: admissions without a partner. */
  partner: Partner | null;
  admissionCount: number;
};
export type RefusalTraffic = {
  /** Null: the agent refused an eligible customer. */
  reason:
    | (
        | 'noContract'
        | 'docTypeNotAccepted'
        | 'cabinOrTierNotEligible'
        | 'wrongAirport'
        | 'flightNotToday'
        | 'flightDeparted'
        | 'departsTooSoon'
        | 'duplicate'
        | 'voucherUnknown'
        | 'voucherVoid'
        | 'voucherNotYetValid'
        | 'voucherExpired'
        | 'voucherUsedUp'
        | 'guestAllowanceExceeded'
        | 'loungeFull'
      )
    | null;
  refusalCount: number;
};
export type DeskFeeTotal = {
  amount: string;
  currency: string;
};
export type AgentTraffic = {
  id: string;
  name: string;
  admissionCount: number;
  overrideCount: number;
  manualEntryCount: number;
  deskFees: DeskFeeTotal[];
};
export type TrafficReport = {
  /** Admitted and overridden visits, without guests. */
  admissionCount: number;
  guestCount: number;
  refusalCount: number;
  day: string;
  capacity: number;
  peakOccupancy: number;
  /** On the same weekday; for the current day, up to the same time. */
  previousWeekAdmissionCount: number;
  /** 23 or 25 on a daylight-saving day. */
  hours: TrafficHour[];
  partners: PartnerTraffic[];
  /** A refusal counts once per reason. */
  refusals: RefusalTraffic[];
  agents: AgentTraffic[];
};
export type AuditPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type AuditVoidInput = {
  reason: string;
};
export type EarlierVisit = {
  visitId: string;
  loungeId: string;
  loungeName: string;
  checkInAt: string;
};
export type VisitConflict = {
  code: string;
  message: string;
  fieldErrors: FieldError[];
  reasons: (
    | 'noContract'
    | 'docTypeNotAccepted'
    | 'cabinOrTierNotEligible'
    | 'wrongAirport'
    | 'flightNotToday'
    | 'flightDeparted'
    | 'departsTooSoon'
    | 'duplicate'
    | 'voucherUnknown'
    | 'voucherVoid'
    | 'voucherNotYetValid'
    | 'voucherExpired'
    | 'voucherUsedUp'
    | 'guestAllowanceExceeded'
    | 'loungeFull'
  )[];
  duplicateOf: EarlierVisit | null;
  visit: Visit | null;
};
export type AccessDocument = {
  docType: DocType;
  partnerId?: string | null;
  carrier?: string | null;
  docNumber: string;
  customerName: string;
  flightNo?: string | null;
  flightDate: string;
  fromAirport?: string | null;
  toAirport?: string | null;
  cabin?: string | null;
  seat?: string | null;
  tier?: string | null;
  sequenceNumber?: string | null;
  frequentFlyerCarrier?: string | null;
  frequentFlyerNumber?: string | null;
};
export type VisitCreate = {
  id: string;
  occurredAt: string;
  agentId: string;
  capturedOffline: boolean;
  overrideReason?: string | null;
  approval?: string | null;
  guestsFree?: number;
  guestsPaid?: number;
  guestFeeType?: GuestFeeType | null;
  loungeId: string;
  source: VisitSource;
  document: AccessDocument;
  verdict: Verdict;
  /** The reasons that the desk was shown. */
  reasons?: (
    | 'noContract'
    | 'docTypeNotAccepted'
    | 'cabinOrTierNotEligible'
    | 'wrongAirport'
    | 'flightNotToday'
    | 'flightDeparted'
    | 'departsTooSoon'
    | 'duplicate'
    | 'voucherUnknown'
    | 'voucherVoid'
    | 'voucherNotYetValid'
    | 'voucherExpired'
    | 'voucherUsedUp'
    | 'guestAllowanceExceeded'
    | 'loungeFull'
  )[];
};
export type VisitList = {
  visits: Visit[];
};
export type DeskWrite = {
  id: string;
  occurredAt: string;
  agentId: string;
  capturedOffline: boolean;
};
export type GuestAddition = {
  id: string;
  occurredAt: string;
  agentId: string;
  capturedOffline: boolean;
  overrideReason?: string | null;
  approval?: string | null;
  guestsFree?: number;
  guestsPaid?: number;
  guestFeeType?: GuestFeeType | null;
};
export type Approval = {
  approval: string;
  approverId: string;
  approverName: string;
};
export type ApprovalRequest = {
  email: string;
  password: string;
  writeId: string;
};
export type ReviewItem = {
  visit: Visit;
  agentName: string;
  partnerName: string | null;
  duplicateOf: EarlierVisit | null;
};
export type ReviewList = {
  items: ReviewItem[];
  totalCount: number;
};
export type ReviewCount = {
  count: number;
};
export type BulkAcceptance = {
  visitIds: string[];
  reason: string;
  /** false bills each visit to its own contract. */
  isComplimentary: boolean;
};
export type VisitAcceptance = {
  reason: string;
  /** null accepts the visit as complimentary. */
  contractId: string | null;
};
export type ContractOption = {
  id: string;
  name: string;
  partnerId: string;
  partnerName: string;
  guestAllowance: number;
  visitRate: string;
  guestFee: string;
  currency: string;
};
export type ContractOptionList = {
  contracts: ContractOption[];
};
export type VisitCorrection = {
  guestsFree: number;
  guestsPaid: number;
  guestFeeType?: GuestFeeType | null;
  reason: string;
  customerName: string;
  contractId: string | null;
  /** When set, a visit of another revision gets 409 `visitChanged`. */
  expectedRevision?: number | null;
};
export type VisitVoid = {
  reason: string;
};
export type PolicyPartner = {
  id: string;
  name: string;
  code: string;
  colour: string;
  kind: PartnerKind;
  active: boolean;
  carrierAliases: string[];
  cardPrefixes: string[];
};
export type PolicyContract = {
  id: string;
  partnerId: string;
  name: string;
  loungeIds: string[];
  validFrom: string;
  validTo: string;
  docTypes: DocType[];
  cabins: string[];
  tiers: string[];
  guestAllowance: number;
  guestFee: string;
  visitRate: string;
  currency: string;
  maxStayH: number;
  nextDayCutoffTime: string | null;
  status: ContractStatus;
};
export type PolicyVoucher = {
  id: string;
  partnerId: string;
  codeHash: string;
  validFrom: string;
  validTo: string;
  usesLeft: number;
  status: VoucherStatus;
};
export type SyncPage = {
  partners: PolicyPartner[];
  contracts: PolicyContract[];
  removedContractIds: string[];
  vouchers: PolicyVoucher[];
  cursor: string;
  hasMore: boolean;
  /** The cursor predates a database restore. Discard the cached policy: this page starts from the beginning. */
  isReset: boolean;
};
export type FlightState = 'scheduled' | 'delayed' | 'boarding' | 'departed' | 'cancelled';
export type Flight = {
  flightNo: string;
  date: string;
  fromAirport: string;
  toAirport: string | null;
  status: FlightState;
  sched: string;
  estimated: string | null;
  gate: string | null;
  fetchedAt: string;
};
export type FlightList = {
  flights: Flight[];
};
export type FlightFeedResult = {
  changedCount: number;
};
export type FlightInput = {
  flightNo: string;
  date: string;
  toAirport?: string | null;
  status: FlightState;
  sched: string;
  estimated?: string | null;
  gate?: string | null;
  fromAirport: string;
};
export type FlightFeedInput = {
  flights: FlightInput[];
};
export type FlightEdit = {
  flightNo: string;
  date: string;
  toAirport?: string | null;
  status: FlightState;
  sched: string;
  estimated?: string | null;
  gate?: string | null;
};
export type LiveSubscription = {
  type: 'subscribe';
  token: string;
  loungeId: string;
};
export type VisitMessage = {
  type: 'visit';
  visit: Visit;
};
export type FlightsMessage = {
  type: 'flights';
  flights: Flight[];
};
export type SignalMessage = {
  type: 'ready' | 'heartbeat' | 'policyChanged' | 'accessChanged';
};
export type LiveMessage = VisitMessage | FlightsMessage | SignalMessage;
export type FlightImportRow = {
  flightNo: string;
  date: string;
  toAirport: string | null;
  status: FlightState;
  sched: string;
  estimated: string | null;
  gate: string | null;
  fromAirport: string;
};
export type FlightImportPreview = {
  rowCount: number;
  issueCount: number;
  issues: ImportIssue[];
  ignoredColumns: string[];
  sampleRows: FlightImportRow[];
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useLogInMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useChangePasswordMutation,
  useListLoungesQuery,
  useLazyListLoungesQuery,
  useCreateLoungeMutation,
  useUpdateLoungeMutation,
  useSetLoungeLocationMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useGetSetupStatusQuery,
  useLazyGetSetupStatusQuery,
  useGetBillingOverviewQuery,
  useLazyGetBillingOverviewQuery,
  useGetPartnerMonthQuery,
  useLazyGetPartnerMonthQuery,
  useCloseBillingMonthMutation,
  useListStatementLinesQuery,
  useLazyListStatementLinesQuery,
  useExportStatementPdfQuery,
  useLazyExportStatementPdfQuery,
  useExportStatementCsvQuery,
  useLazyExportStatementCsvQuery,
  useGetVisitChargeQuery,
  useLazyGetVisitChargeQuery,
  useCreateBillingAdjustmentMutation,
  useListUsersQuery,
  useLazyListUsersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useSetUserActiveMutation,
  useSendInvitationMutation,
  useAcceptInvitationMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useSaveDeviceMutation,
  useDeleteDeviceMutation,
  useListPartnersQuery,
  useLazyListPartnersQuery,
  useCreatePartnerMutation,
  useGetPartnerQuery,
  useLazyGetPartnerQuery,
  useUpdatePartnerMutation,
  useDeactivatePartnerMutation,
  useReactivatePartnerMutation,
  useCreateContractMutation,
  useGetContractQuery,
  useLazyGetContractQuery,
  useUpdateContractMutation,
  usePreviewContractRepricingMutation,
  useChangeContractPriceMutation,
  useListVouchersQuery,
  useLazyListVouchersQuery,
  useVoidVoucherMutation,
  useIssueVoucherBatchMutation,
  useGetVoucherBatchQuery,
  useLazyGetVoucherBatchQuery,
  usePreviewVoucherImportMutation,
  useImportVouchersMutation,
  useSearchVisitsQuery,
  useLazySearchVisitsQuery,
  useExportSearchQuery,
  useLazyExportSearchQuery,
  useListSearchAgentsQuery,
  useLazyListSearchAgentsQuery,
  useGetVisitDetailQuery,
  useLazyGetVisitDetailQuery,
  useGetTrafficQuery,
  useLazyGetTrafficQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useVoidAuditEntryMutation,
  useCreateVisitMutation,
  useGetVisitQuery,
  useLazyGetVisitQuery,
  useGetWrittenVisitQuery,
  useLazyGetWrittenVisitQuery,
  useListDeskVisitsQuery,
  useLazyListDeskVisitsQuery,
  useCheckOutVisitMutation,
  useReopenVisitMutation,
  useAddVisitGuestsMutation,
  useApproveOverrideMutation,
  useListFlaggedVisitsQuery,
  useLazyListFlaggedVisitsQuery,
  useCountFlaggedVisitsQuery,
  useLazyCountFlaggedVisitsQuery,
  useAcceptVisitsMutation,
  useAcceptVisitMutation,
  useListContractOptionsQuery,
  useLazyListContractOptionsQuery,
  useCorrectVisitMutation,
  useVoidVisitMutation,
  useSyncPolicyQuery,
  useLazySyncPolicyQuery,
  useListFlightsQuery,
  useLazyListFlightsQuery,
  useFeedFlightsMutation,
  useSetFlightMutation,
  useDescribeLiveUpdatesQuery,
  useLazyDescribeLiveUpdatesQuery,
  usePreviewFlightImportMutation,
  useImportFlightsMutation,
} = injectedRtkApi;
