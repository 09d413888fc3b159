import { baseApi as api } from './base-api';
export const addTagTypes = ['health', 'auth', 'lounges', 'users', 'devices'] as const;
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
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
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
          body: queryArg.loungeInput,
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
          body: queryArg.userInput,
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
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type LogInApiResponse = /** status 200 Successful Response */ SessionTokens;
export type LogInApiArg = {
  credentials: Credentials;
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
  loungeInput: LoungeInput;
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
export type ListUsersApiResponse = /** status 200 Successful Response */ User[];
export type ListUsersApiArg = void;
export type InviteUserApiResponse = /** status 201 Successful Response */ User;
export type InviteUserApiArg = {
  userInput: UserInput;
};
export type UpdateUserApiResponse = /** status 200 Successful Response */ User;
export type UpdateUserApiArg = {
  userId: string;
  userInput: UserInput;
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
  user: CurrentUser;
};
export type Credentials = {
  email: string;
  password: string;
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
} = injectedRtkApi;
