import {baseApi as api} from './baseApi';
export const addTagTypes = [
  'access-events',
  'access-points',
  'alerts',
  'auth',
  'call-logs',
  'cameras',
  'health',
  'incidents',
  'intercoms',
  'packages',
  'parking-spaces',
  'push',
  'recurring-authorizations',
  'shift-notes',
  'sites',
  'units',
  'visits',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listAccessEvents: build.query<ListAccessEventsApiResponse, ListAccessEventsApiArg>({
        query: queryArg => ({
          url: `/access-events`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            visitId: queryArg.visitId,
          },
        }),
        providesTags: ['access-events'],
      }),
      getAccessEvent: build.query<GetAccessEventApiResponse, GetAccessEventApiArg>({
        query: queryArg => ({url: `/access-events/${queryArg.id}`}),
        providesTags: ['access-events'],
      }),
      listAccessPoints: build.query<ListAccessPointsApiResponse, ListAccessPointsApiArg>({
        query: queryArg => ({
          url: `/access-points`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['access-points'],
      }),
      getAccessPoint: build.query<GetAccessPointApiResponse, GetAccessPointApiArg>({
        query: queryArg => ({url: `/access-points/${queryArg.id}`}),
        providesTags: ['access-points'],
      }),
      openAccessPoint: build.mutation<OpenAccessPointApiResponse, OpenAccessPointApiArg>({
        query: queryArg => ({
          url: `/access-points/${queryArg.id}/open`,
          method: 'POST',
          body: queryArg.openCommandRequest,
        }),
        invalidatesTags: ['access-points'],
      }),
      logOpenFailure: build.mutation<LogOpenFailureApiResponse, LogOpenFailureApiArg>({
        query: queryArg => ({
          url: `/access-points/${queryArg.id}/open-failures`,
          method: 'POST',
          body: queryArg.openFailureRequest,
        }),
        invalidatesTags: ['access-points'],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: queryArg => ({
          url: `/alerts`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['alerts'],
      }),
      getAlert: build.query<GetAlertApiResponse, GetAlertApiArg>({
        query: queryArg => ({url: `/alerts/${queryArg.id}`}),
        providesTags: ['alerts'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.credentialsRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: queryArg => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({url: `/auth/profile`}),
        providesTags: ['auth'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({
          url: `/auth/profile`,
          method: 'PATCH',
          body: queryArg.patchedProfileUpdateRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshToken: build.mutation<RefreshTokenApiResponse, RefreshTokenApiArg>({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      listCallLogs: build.query<ListCallLogsApiResponse, ListCallLogsApiArg>({
        query: queryArg => ({
          url: `/call-logs`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            state: queryArg.state,
          },
        }),
        providesTags: ['call-logs'],
      }),
      getCallLog: build.query<GetCallLogApiResponse, GetCallLogApiArg>({
        query: queryArg => ({url: `/call-logs/${queryArg.id}`}),
        providesTags: ['call-logs'],
      }),
      openCallDoor: build.mutation<OpenCallDoorApiResponse, OpenCallDoorApiArg>({
        query: queryArg => ({
          url: `/call-logs/${queryArg.id}/open-door`,
          method: 'POST',
          body: queryArg.openCommandRequest,
        }),
        invalidatesTags: ['call-logs'],
      }),
      listCameras: build.query<ListCamerasApiResponse, ListCamerasApiArg>({
        query: queryArg => ({
          url: `/cameras`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['cameras'],
      }),
      getCamera: build.query<GetCameraApiResponse, GetCameraApiArg>({
        query: queryArg => ({url: `/cameras/${queryArg.id}`}),
        providesTags: ['cameras'],
      }),
      getCameraThumbnail: build.query<GetCameraThumbnailApiResponse, GetCameraThumbnailApiArg>({
        query: queryArg => ({url: `/cameras/${queryArg.id}/thumbnail`}),
        providesTags: ['cameras'],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({url: `/health`}),
        providesTags: ['health'],
      }),
      listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>({
        query: queryArg => ({
          url: `/incidents`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            state: queryArg.state,
          },
        }),
        providesTags: ['incidents'],
      }),
      reportIncident: build.mutation<ReportIncidentApiResponse, ReportIncidentApiArg>({
        query: queryArg => ({
          url: `/incidents`,
          method: 'POST',
          body: queryArg.newIncidentRequest,
        }),
        invalidatesTags: ['incidents'],
      }),
      getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>({
        query: queryArg => ({url: `/incidents/${queryArg.id}`}),
        providesTags: ['incidents'],
      }),
      acknowledgeIncident: build.mutation<
        AcknowledgeIncidentApiResponse,
        AcknowledgeIncidentApiArg
      >({
        query: queryArg => ({
          url: `/incidents/${queryArg.id}/acknowledge`,
          method: 'POST',
        }),
        invalidatesTags: ['incidents'],
      }),
      resolveIncident: build.mutation<ResolveIncidentApiResponse, ResolveIncidentApiArg>({
        query: queryArg => ({
          url: `/incidents/${queryArg.id}/resolve`,
          method: 'POST',
          body: queryArg.incidentResolutionRequest,
        }),
        invalidatesTags: ['incidents'],
      }),
      getIncidentSnapshot: build.query<GetIncidentSnapshotApiResponse, GetIncidentSnapshotApiArg>({
        query: queryArg => ({url: `/incidents/${queryArg.id}/snapshot`}),
        providesTags: ['incidents'],
      }),
      listIntercoms: build.query<ListIntercomsApiResponse, ListIntercomsApiArg>({
        query: queryArg => ({
          url: `/intercoms`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['intercoms'],
      }),
      getIntercom: build.query<GetIntercomApiResponse, GetIntercomApiArg>({
        query: queryArg => ({url: `/intercoms/${queryArg.id}`}),
        providesTags: ['intercoms'],
      }),
      listPackages: build.query<ListPackagesApiResponse, ListPackagesApiArg>({
        query: queryArg => ({
          url: `/packages`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            state: queryArg.state,
            unitId: queryArg.unitId,
          },
        }),
        providesTags: ['packages'],
      }),
      createPackage: build.mutation<CreatePackageApiResponse, CreatePackageApiArg>({
        query: queryArg => ({
          url: `/packages`,
          method: 'POST',
          body: queryArg.newPackageRequest,
        }),
        invalidatesTags: ['packages'],
      }),
      getPackage: build.query<GetPackageApiResponse, GetPackageApiArg>({
        query: queryArg => ({url: `/packages/${queryArg.id}`}),
        providesTags: ['packages'],
      }),
      handOverPackage: build.mutation<HandOverPackageApiResponse, HandOverPackageApiArg>({
        query: queryArg => ({
          url: `/packages/${queryArg.id}/hand-over`,
          method: 'POST',
          body: queryArg.handOverRequest,
        }),
        invalidatesTags: ['packages'],
      }),
      getPackagePhoto: build.query<GetPackagePhotoApiResponse, GetPackagePhotoApiArg>({
        query: queryArg => ({url: `/packages/${queryArg.id}/photo`}),
        providesTags: ['packages'],
      }),
      uploadPackagePhoto: build.mutation<UploadPackagePhotoApiResponse, UploadPackagePhotoApiArg>({
        query: queryArg => ({
          url: `/packages/${queryArg.id}/photo`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['packages'],
      }),
      getPackageThumbnail: build.query<GetPackageThumbnailApiResponse, GetPackageThumbnailApiArg>({
        query: queryArg => ({url: `/packages/${queryArg.id}/thumbnail`}),
        providesTags: ['packages'],
      }),
      getRecentCarriers: build.query<GetRecentCarriersApiResponse, GetRecentCarriersApiArg>({
        query: () => ({url: `/packages/carriers`}),
        providesTags: ['packages'],
      }),
      listParkingSpaces: build.query<ListParkingSpacesApiResponse, ListParkingSpacesApiArg>({
        query: queryArg => ({
          url: `/parking-spaces`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['parking-spaces'],
      }),
      getParkingSpace: build.query<GetParkingSpaceApiResponse, GetParkingSpaceApiArg>({
        query: queryArg => ({url: `/parking-spaces/${queryArg.id}`}),
        providesTags: ['parking-spaces'],
      }),
      requestTestRing: build.mutation<RequestTestRingApiResponse, RequestTestRingApiArg>({
        query: () => ({url: `/push/test-ring`, method: 'POST'}),
        invalidatesTags: ['push'],
      }),
      listRecurringAuthorizations: build.query<
        ListRecurringAuthorizationsApiResponse,
        ListRecurringAuthorizationsApiArg
      >({
        query: queryArg => ({
          url: `/recurring-authorizations`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ['recurring-authorizations'],
      }),
      getRecurringAuthorization: build.query<
        GetRecurringAuthorizationApiResponse,
        GetRecurringAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/recurring-authorizations/${queryArg.id}`,
        }),
        providesTags: ['recurring-authorizations'],
      }),
      listShiftNotes: build.query<ListShiftNotesApiResponse, ListShiftNotesApiArg>({
        query: queryArg => ({
          url: `/shift-notes`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            recent: queryArg.recent,
          },
        }),
        providesTags: ['shift-notes'],
      }),
      createShiftNote: build.mutation<CreateShiftNoteApiResponse, CreateShiftNoteApiArg>({
        query: queryArg => ({
          url: `/shift-notes`,
          method: 'POST',
          body: queryArg.newShiftNoteRequest,
        }),
        invalidatesTags: ['shift-notes'],
      }),
      getShiftNote: build.query<GetShiftNoteApiResponse, GetShiftNoteApiArg>({
        query: queryArg => ({url: `/shift-notes/${queryArg.id}`}),
        providesTags: ['shift-notes'],
      }),
      confirmShiftNote: build.mutation<ConfirmShiftNoteApiResponse, ConfirmShiftNoteApiArg>({
        query: queryArg => ({
          url: `/shift-notes/${queryArg.id}/confirm`,
          method: 'POST',
        }),
        invalidatesTags: ['shift-notes'],
      }),
      getSite: build.query<GetSiteApiResponse, GetSiteApiArg>({
        query: queryArg => ({url: `/sites/${queryArg.id}`}),
        providesTags: ['sites'],
      }),
      getSiteSetup: build.query<GetSiteSetupApiResponse, GetSiteSetupApiArg>({
        query: queryArg => ({url: `/sites/${queryArg.id}/setup`}),
        providesTags: ['sites'],
      }),
      listUnits: build.query<ListUnitsApiResponse, ListUnitsApiArg>({
        query: queryArg => ({
          url: `/units`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ['units'],
      }),
      getUnit: build.query<GetUnitApiResponse, GetUnitApiArg>({
        query: queryArg => ({url: `/units/${queryArg.id}`}),
        providesTags: ['units'],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: queryArg => ({
          url: `/visits`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            passCode: queryArg.passCode,
            search: queryArg.search,
            state: queryArg.state,
            unitId: queryArg.unitId,
          },
        }),
        providesTags: ['visits'],
      }),
      createVisit: build.mutation<CreateVisitApiResponse, CreateVisitApiArg>({
        query: queryArg => ({
          url: `/visits`,
          method: 'POST',
          body: queryArg.newVisitRequest,
        }),
        invalidatesTags: ['visits'],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: queryArg => ({url: `/visits/${queryArg.id}`}),
        providesTags: ['visits'],
      }),
      updateVisit: build.mutation<UpdateVisitApiResponse, UpdateVisitApiArg>({
        query: queryArg => ({
          url: `/visits/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.patchedVisitFieldsRequest,
        }),
        invalidatesTags: ['visits'],
      }),
      cancelVisit: build.mutation<CancelVisitApiResponse, CancelVisitApiArg>({
        query: queryArg => ({
          url: `/visits/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['visits'],
      }),
      markVisitEntry: build.mutation<MarkVisitEntryApiResponse, MarkVisitEntryApiArg>({
        query: queryArg => ({
          url: `/visits/${queryArg.id}/entry`,
          method: 'POST',
          body: queryArg.entryRequest,
        }),
        invalidatesTags: ['visits'],
      }),
      markVisitExit: build.mutation<MarkVisitExitApiResponse, MarkVisitExitApiArg>({
        query: queryArg => ({
          url: `/visits/${queryArg.id}/exit`,
          method: 'POST',
          body: queryArg.movementRequest,
        }),
        invalidatesTags: ['visits'],
      }),
      retryVisitParking: build.mutation<RetryVisitParkingApiResponse, RetryVisitParkingApiArg>({
        query: queryArg => ({
          url: `/visits/${queryArg.id}/retry-parking`,
          method: 'POST',
        }),
        invalidatesTags: ['visits'],
      }),
      listVisitorSuggestions: build.query<
        ListVisitorSuggestionsApiResponse,
        ListVisitorSuggestionsApiArg
      >({
        query: queryArg => ({
          url: `/visits/suggestions`,
          params: {
            search: queryArg.search,
          },
        }),
        providesTags: ['visits'],
      }),
      upgradeToSocket: build.query<UpgradeToSocketApiResponse, UpgradeToSocketApiArg>({
        query: () => ({url: `/socket.io/`}),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as api};
export type ListAccessEventsApiResponse = /** status 200  */ PaginatedAccessEventList;
export type ListAccessEventsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  visitId?: string;
};
export type GetAccessEventApiResponse = /** status 200  */ AccessEvent;
export type GetAccessEventApiArg = {
  id: string;
};
export type ListAccessPointsApiResponse = /** status 200  */ PaginatedAccessPointList;
export type ListAccessPointsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetAccessPointApiResponse = /** status 200  */ AccessPoint;
export type GetAccessPointApiArg = {
  id: string;
};
export type OpenAccessPointApiResponse = /** status 200  */ OpenResult;
export type OpenAccessPointApiArg = {
  id: string;
  openCommandRequest: OpenCommandRequest;
};
export type LogOpenFailureApiResponse = /** status 200  */ AccessEvent;
export type LogOpenFailureApiArg = {
  id: string;
  openFailureRequest: OpenFailureRequest;
};
export type ListAlertsApiResponse = /** status 200  */ PaginatedAlertList;
export type ListAlertsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetAlertApiResponse = /** status 200  */ Alert;
export type GetAlertApiArg = {
  id: string;
};
export type SignInApiResponse = /** status 200  */ SignInResult;
export type SignInApiArg = {
  credentialsRequest: CredentialsRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type GetProfileApiResponse = /** status 200  */ StaffUser;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ StaffUser;
export type UpdateProfileApiArg = {
  patchedProfileUpdateRequest: PatchedProfileUpdateRequest;
};
export type RefreshTokenApiResponse = /** status 200  */ AccessToken;
export type RefreshTokenApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ListCallLogsApiResponse = /** status 200  */ PaginatedCallLogList;
export type ListCallLogsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  state?: 'active' | 'ended' | 'ringing';
};
export type GetCallLogApiResponse = /** status 200  */ CallLog;
export type GetCallLogApiArg = {
  id: string;
};
export type OpenCallDoorApiResponse = /** status 200  */ OpenResult;
export type OpenCallDoorApiArg = {
  id: string;
  openCommandRequest: OpenCommandRequest;
};
export type ListCamerasApiResponse = /** status 200  */ PaginatedCameraList;
export type ListCamerasApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetCameraApiResponse = /** status 200  */ Camera;
export type GetCameraApiArg = {
  id: string;
};
export type GetCameraThumbnailApiResponse = /** status 200  */ Blob;
export type GetCameraThumbnailApiArg = {
  id: string;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type ListIncidentsApiResponse = /** status 200  */ PaginatedIncidentList;
export type ListIncidentsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** `unresolved` selects open and acknowledged incidents.
    
     */
  state?: 'acknowledged' | 'open' | 'resolved' | 'unresolved';
};
export type ReportIncidentApiResponse = /** status 200  */ Incident | /** status 201  */ Incident;
export type ReportIncidentApiArg = {
  newIncidentRequest: NewIncidentRequest;
};
export type GetIncidentApiResponse = /** status 200  */ Incident;
export type GetIncidentApiArg = {
  id: string;
};
export type AcknowledgeIncidentApiResponse = /** status 200  */ Incident;
export type AcknowledgeIncidentApiArg = {
  id: string;
};
export type ResolveIncidentApiResponse = /** status 200  */ Incident;
export type ResolveIncidentApiArg = {
  id: string;
  incidentResolutionRequest: IncidentResolutionRequest;
};
export type GetIncidentSnapshotApiResponse = /** status 200  */ Blob;
export type GetIncidentSnapshotApiArg = {
  id: string;
};
export type ListIntercomsApiResponse = /** status 200  */ PaginatedIntercomList;
export type ListIntercomsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetIntercomApiResponse = /** status 200  */ Intercom;
export type GetIntercomApiArg = {
  id: string;
};
export type ListPackagesApiResponse = /** status 200  */ PaginatedPackageList;
export type ListPackagesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A unit's label, or part of a resident's or receiver's name, tracking number, carrier or description. */
  search?: string;
  state?: 'delivered' | 'received';
  unitId?: string;
};
export type CreatePackageApiResponse = /** status 200  */ Package | /** status 201  */ Package;
export type CreatePackageApiArg = {
  newPackageRequest: NewPackageRequest;
};
export type GetPackageApiResponse = /** status 200  */ Package;
export type GetPackageApiArg = {
  id: string;
};
export type HandOverPackageApiResponse = /** status 200  */ Package;
export type HandOverPackageApiArg = {
  id: string;
  handOverRequest: HandOverRequest;
};
export type GetPackagePhotoApiResponse = /** status 200  */ Blob;
export type GetPackagePhotoApiArg = {
  id: string;
};
export type UploadPackagePhotoApiResponse = /** status 200  */ Package;
export type UploadPackagePhotoApiArg = {
  id: string;
  body: Blob;
};
export type GetPackageThumbnailApiResponse = /** status 200  */ Blob;
export type GetPackageThumbnailApiArg = {
  id: string;
};
export type GetRecentCarriersApiResponse = /** status 200  */ RecentCarriers;
export type GetRecentCarriersApiArg = void;
export type ListParkingSpacesApiResponse = /** status 200  */ PaginatedParkingSpaceList;
export type ListParkingSpacesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetParkingSpaceApiResponse = /** status 200  */ ParkingSpace;
export type GetParkingSpaceApiArg = {
  id: string;
};
export type RequestTestRingApiResponse = unknown;
export type RequestTestRingApiArg = void;
export type ListRecurringAuthorizationsApiResponse =
  /** status 200  */ PaginatedRecurringAuthorizationList;
export type ListRecurringAuthorizationsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetRecurringAuthorizationApiResponse = /** status 200  */ RecurringAuthorization;
export type GetRecurringAuthorizationApiArg = {
  id: string;
};
export type ListShiftNotesApiResponse = /** status 200  */ PaginatedShiftNoteList;
export type ListShiftNotesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** If true, only the notes of the last 7 days. */
  recent?: boolean;
};
export type CreateShiftNoteApiResponse =
  /** status 200  */ ShiftNote | /** status 201  */ ShiftNote;
export type CreateShiftNoteApiArg = {
  newShiftNoteRequest: NewShiftNoteRequest;
};
export type GetShiftNoteApiResponse = /** status 200  */ ShiftNote;
export type GetShiftNoteApiArg = {
  id: string;
};
export type ConfirmShiftNoteApiResponse = /** status 200  */ ShiftNote;
export type ConfirmShiftNoteApiArg = {
  id: string;
};
export type GetSiteApiResponse = /** status 200  */ Site;
export type GetSiteApiArg = {
  id: string;
};
export type GetSiteSetupApiResponse = /** status 200  */ SiteSetup;
export type GetSiteSetupApiArg = {
  id: string;
};
export type ListUnitsApiResponse = /** status 200  */ PaginatedUnitList;
export type ListUnitsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type GetUnitApiResponse = /** status 200  */ Unit;
export type GetUnitApiArg = {
  id: string;
};
export type ListVisitsApiResponse = /** status 200  */ PaginatedVisitList;
export type ListVisitsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** Finds an invitation in all history, also a cancelled one. Replaces `search`. */
  passCode?: string;
  /** Part of a name or plate. From three characters it covers all history. */
  search?: string;
  state?: 'cancelled' | 'expected' | 'inside' | 'left';
  /** Lists the unit's visits of all history, current ones first. Replaces `search`. */
  unitId?: string;
};
export type CreateVisitApiResponse = /** status 200  */ Visit | /** status 201  */ Visit;
export type CreateVisitApiArg = {
  newVisitRequest: NewVisitRequest;
};
export type GetVisitApiResponse = /** status 200  */ Visit;
export type GetVisitApiArg = {
  id: string;
};
export type UpdateVisitApiResponse = /** status 200  */ Visit;
export type UpdateVisitApiArg = {
  id: string;
  patchedVisitFieldsRequest: PatchedVisitFieldsRequest;
};
export type CancelVisitApiResponse = unknown;
export type CancelVisitApiArg = {
  id: string;
};
export type MarkVisitEntryApiResponse = /** status 200  */ Visit;
export type MarkVisitEntryApiArg = {
  id: string;
  entryRequest: EntryRequest;
};
export type MarkVisitExitApiResponse = /** status 200  */ Visit;
export type MarkVisitExitApiArg = {
  id: string;
  movementRequest: MovementRequest;
};
export type RetryVisitParkingApiResponse = /** status 200  */ Visit;
export type RetryVisitParkingApiArg = {
  id: string;
};
export type ListVisitorSuggestionsApiResponse = /** status 200  */ VisitorSuggestionList;
export type ListVisitorSuggestionsApiArg = {
  /** At least three characters of a name or plate. */
  search: string;
};
export type UpgradeToSocketApiResponse = unknown;
export type UpgradeToSocketApiArg = void;
export type AccessEvent = {
  id: string;
  siteId: string;
  accessPointId: string | null;
  accessPointName: string | null;
  kind: 'remote_open' | 'visitor_entry' | 'visitor_exit' | 'denied' | 'forced';
  result: 'ok' | 'failed';
  failureReason:
    | (
        | 'timeout'
        | 'unconfirmed'
        | 'expired'
        | 'inactive'
        | 'unreachable'
        | 'refused'
        | 'credentials_rejected'
        | 'certificate_untrusted'
        | 'address_not_allowed'
        | 'not_monostable'
        | null
      )
    | null;
  incidentId: string | null;
  actorId: string | null;
  actorName: string | null;
  visitId: string | null;
  visitorName: string | null;
  at: string;
};
export type PaginatedAccessEventList = {
  results: AccessEvent[];
  next: string | null;
};
export type ErrorBody = {
  code: string;
  detail: string;
  fields?: {
    [key: string]: string[];
  };
};
export type AccessPoint = {
  id: string;
  siteId: string;
  name: string;
  type: 'door' | 'barrier';
  active: boolean;
  isDefault: boolean;
  cameraId: string | null;
  online: boolean;
  offlineSince: string | null;
  updatedAt: string;
};
export type PaginatedAccessPointList = {
  results: AccessPoint[];
  next: string | null;
};
export type OpenResult = {
  result: 'ok' | 'failed';
  failureReason?:
    | 'timeout'
    | 'unconfirmed'
    | 'expired'
    | 'inactive'
    | 'unreachable'
    | 'refused'
    | 'credentials_rejected'
    | 'certificate_untrusted'
    | 'address_not_allowed'
    | 'not_monostable';
};
export type OpenCommandRequest = {
  eventId?: string;
  expiresAt?: string;
};
export type OpenFailureRequest = {
  recordedBy?: string;
  eventId: string;
  at?: string;
};
export type Alert = {
  id: string;
  siteId: string;
  kind:
    | 'remote_open'
    | 'remote_open_failed'
    | 'remote_open_unconfirmed'
    | 'visitor_entry'
    | 'visitor_exit'
    | 'denied'
    | 'forced'
    | 'missed_call'
    | 'overstay'
    | 'incident_raised'
    | 'incident_resolved';
  subjectType:
    'access_event' | 'access_point' | 'call_log' | 'camera' | 'incident' | 'intercom' | 'visit';
  subjectId: string;
  subjectName: string;
  location: string;
  actorId: string | null;
  actorName: string | null;
  incidentKind:
    | (
        | 'forced_door'
        | 'device_offline'
        | 'credentials_rejected'
        | 'deny_list_match'
        | 'manual'
        | null
      )
    | null;
  incidentSubjectType:
    | (
        | 'access_event'
        | 'access_point'
        | 'call_log'
        | 'camera'
        | 'incident'
        | 'intercom'
        | 'visit'
        | null
      )
    | null;
  isAudible: boolean;
  at: string;
};
export type PaginatedAlertList = {
  results: Alert[];
  next: string | null;
};
export type Site = {
  id: string;
  name: string;
  timezone: string;
  configured: boolean;
  createdAt: string;
};
export type StaffUser = {
  id: string;
  siteId: string | null;
  site: Site | null;
  name: string;
  email: string;
  role: 'staff' | 'admin';
  active: boolean;
  pushToken: string;
};
export type SignInResult = {
  token: string;
  refreshToken: string;
  profile: StaffUser;
};
export type CredentialsRequest = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PatchedProfileUpdateRequest = {
  pushToken?: string | null;
};
export type AccessToken = {
  token: string;
};
export type IceServer = {
  urls: string[];
  username?: string;
  credential?: string;
};
export type CallOffer = {
  sdp: string;
  iceServers: IceServer[];
};
export type CallLog = {
  id: string;
  siteId: string;
  intercomId: string;
  intercomName: string;
  accessPointId: string | null;
  cameraId: string | null;
  hasDisplay: boolean;
  state: 'ringing' | 'active' | 'ended';
  outcome: ('answered' | 'declined' | 'missed' | null) | null;
  endReason:
    | (
        | 'timeout'
        | 'declined'
        | 'cancelled'
        | 'phone_hangup'
        | 'intercom_hangup'
        | 'media_failed'
        | 'phone_disconnected'
        | 'intercom_disconnected'
        | null
      )
    | null;
  startedAt: string;
  expiresAt: string;
  answeredAt: string | null;
  endedAt: string | null;
  answeredBy: string | null;
  answeredByName: string | null;
  declinedBy: string[];
  doorOpened: boolean;
  offer: CallOffer | null;
};
export type PaginatedCallLogList = {
  results: CallLog[];
  next: string | null;
};
export type Camera = {
  id: string;
  siteId: string;
  name: string;
  active: boolean;
  online: boolean;
  streamUrlExpiresAt: string | null;
  streamUrl: string;
  thumbnailUrl: string | null;
  thumbnailAt: string | null;
  updatedAt: string;
};
export type PaginatedCameraList = {
  results: Camera[];
  next: string | null;
};
export type Incident = {
  id: string;
  siteId: string;
  kind: 'forced_door' | 'device_offline' | 'credentials_rejected' | 'deny_list_match' | 'manual';
  source: 'access' | 'manual' | 'device';
  title: string;
  description: string;
  location: string;
  at: string;
  occurrenceCount: number;
  subjectType:
    | (
        | 'access_event'
        | 'access_point'
        | 'call_log'
        | 'camera'
        | 'incident'
        | 'intercom'
        | 'visit'
        | null
      )
    | null;
  subjectId: string | null;
  subjectName: string;
  cameraId: string | null;
  snapshotUrl: string | null;
  state: 'open' | 'acknowledged' | 'resolved';
  reportedById: string | null;
  reportedByName: string | null;
  acknowledgedById: string | null;
  acknowledgedByName: string | null;
  acknowledgedAt: string | null;
  resolvedById: string | null;
  resolvedByName: string | null;
  resolvedAt: string | null;
  note: string;
  updatedAt: string;
};
export type PaginatedIncidentList = {
  results: Incident[];
  next: string | null;
};
export type NewIncidentRequest = {
  id?: string;
  title: string;
  location?: string | null;
  description?: string | null;
};
export type IncidentResolutionRequest = {
  note: string;
};
export type Intercom = {
  id: string;
  siteId: string;
  name: string;
  accessPointId: string | null;
  cameraId: string | null;
  hasDisplay: boolean;
  online: boolean;
};
export type PaginatedIntercomList = {
  results: Intercom[];
  next: string | null;
};
export type Package = {
  id: string;
  siteId: string;
  unitId: string;
  unitLabel: string;
  carrier: string;
  description: string;
  storageLocation: string;
  trackingNumber: string;
  photoUrl: string | null;
  thumbnailUrl: string | null;
  state: 'received' | 'delivered';
  receivedAt: string;
  handledBy: string;
  handledByName: string;
  deliveredAt: string | null;
  receivedBy: string;
  deliveredBy: string | null;
  deliveredByName: string | null;
  updatedAt: string;
};
export type PaginatedPackageList = {
  results: Package[];
  next: string | null;
};
export type NewPackageRequest = {
  recordedBy?: string;
  id?: string;
  unitId: string;
  carrier?: string | null;
  description?: string | null;
  storageLocation?: string | null;
  trackingNumber?: string | null;
  receivedAt?: string;
};
export type HandOverRequest = {
  recordedBy?: string;
  receivedBy: string;
  deliveredAt?: string;
};
export type RecentCarriers = {
  carriers: string[];
};
export type ParkingSpace = {
  id: string;
  siteId: string;
  label: string;
  active: boolean;
};
export type PaginatedParkingSpaceList = {
  results: ParkingSpace[];
  next: string | null;
};
export type RecurringAuthorization = {
  id: string;
  siteId: string;
  visitorName: string;
  document: string;
  plate: string;
  plateNorm: string;
  unitId: string;
  unitLabel: string;
  reason: string;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  /** Leave both times empty for all day. */
  startTime: string | null;
  endTime: string | null;
  validFrom: string;
  /** Leave empty for no end date. */
  validUntil: string | null;
};
export type PaginatedRecurringAuthorizationList = {
  results: RecurringAuthorization[];
  next: string | null;
};
export type ShiftNoteConfirmation = {
  userId: string;
  userName: string;
  confirmedAt: string;
};
export type ShiftNote = {
  id: string;
  siteId: string;
  text: string;
  authorId: string;
  authorName: string;
  createdAt: string;
  confirmations: ShiftNoteConfirmation[];
};
export type PaginatedShiftNoteList = {
  results: ShiftNote[];
  next: string | null;
};
export type NewShiftNoteRequest = {
  id?: string;
  text: string;
};
export type SiteSetup = {
  units: number;
  parkingSpaces: number;
  doors: number;
  cameras: number;
  intercoms: number;
};
export type Resident = {
  id: string;
  name: string;
  phone: string;
};
export type Unit = {
  id: string;
  siteId: string;
  label: string;
  contactName: string;
  instructions: string;
  residents: Resident[];
};
export type PaginatedUnitList = {
  results: Unit[];
  next: string | null;
};
export type Visit = {
  id: string;
  siteId: string;
  kind: 'walkin' | 'invitation';
  visitorName: string;
  document: string;
  unitId: string;
  unitLabel: string;
  reason: string;
  passCode: string;
  startAt: string;
  endAt: string;
  state: 'expected' | 'inside' | 'left' | 'cancelled';
  enteredAt: string | null;
  leftAt: string | null;
  needsParking: boolean;
  plate: string;
  plateNorm: string;
  parkingSpaceId: string | null;
  parkingSpaceLabel: string | null;
  parkingIssue: 'none' | 'no_space' | 'time_mismatch' | 'unconfirmed';
  createdBy: string | null;
  createdByName: string | null;
  registeredAt: string;
  updatedAt: string;
};
export type PaginatedVisitList = {
  results: Visit[];
  next: string | null;
};
export type VisitConflict = {
  code: string;
  detail: string;
  fields?: {
    [key: string]: string[];
  };
  parkingIssue?: 'no_space' | 'time_mismatch' | 'unconfirmed';
  denyListReasons?: string[];
};
export type NewVisitRequest = {
  denyListOverrideNote?: string | null;
  /** True for a write from the offline queue, which the deny list never refuses. */
  queued?: boolean;
  visitorName: string;
  document?: string | null;
  unitId: string;
  reason?: string | null;
  startAt: string;
  endAt: string;
  needsParking?: boolean;
  plate?: string | null;
  acceptedParkingIssue?: 'no_space' | 'time_mismatch' | 'unconfirmed';
  recordedBy?: string;
  id?: string;
  kind?: 'walkin' | 'invitation';
  at?: string;
};
export type PatchedVisitFieldsRequest = {
  denyListOverrideNote?: string | null;
  /** True for a write from the offline queue, which the deny list never refuses. */
  queued?: boolean;
  visitorName?: string;
  document?: string | null;
  unitId?: string;
  reason?: string | null;
  startAt?: string;
  endAt?: string;
  needsParking?: boolean;
  plate?: string | null;
  acceptedParkingIssue?: 'no_space' | 'time_mismatch' | 'unconfirmed';
};
export type EntryRequest = {
  recordedBy?: string;
  eventId?: string;
  at?: string;
  denyListOverrideNote?: string | null;
  /** True for a write from the offline queue, which the deny list never refuses. */
  queued?: boolean;
};
export type MovementRequest = {
  recordedBy?: string;
  eventId?: string;
  at?: string;
};
export type VisitorSuggestionList = {
  results: Visit[];
  /** Always null. */
  next: string | null;
};
export type Acknowledgement = {
  error: ErrorBody | null;
};
export type CallAnswerRequest = {
  callId: string;
  sdp: string;
};
export type IceCandidate = {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
};
export type CallCandidate = {
  callId: string;
  candidate: IceCandidate | null;
};
export type IceCandidateRequest = {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
};
export type CallCandidateRequest = {
  callId: string;
  candidate: IceCandidateRequest | null;
};
export type CallDeclineRequest = {
  callId: string;
};
export type CallHangupRequest = {
  callId: string;
  mediaFailed?: boolean;
};
export type TestRing = {
  id: string;
  expiresAt: string;
};
export const {
  useListAccessEventsQuery,
  useGetAccessEventQuery,
  useListAccessPointsQuery,
  useGetAccessPointQuery,
  useOpenAccessPointMutation,
  useLogOpenFailureMutation,
  useListAlertsQuery,
  useGetAlertQuery,
  useSignInMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useRefreshTokenMutation,
  useListCallLogsQuery,
  useGetCallLogQuery,
  useOpenCallDoorMutation,
  useListCamerasQuery,
  useGetCameraQuery,
  useGetCameraThumbnailQuery,
  useCheckHealthQuery,
  useListIncidentsQuery,
  useReportIncidentMutation,
  useGetIncidentQuery,
  useAcknowledgeIncidentMutation,
  useResolveIncidentMutation,
  useGetIncidentSnapshotQuery,
  useListIntercomsQuery,
  useGetIntercomQuery,
  useListPackagesQuery,
  useCreatePackageMutation,
  useGetPackageQuery,
  useHandOverPackageMutation,
  useGetPackagePhotoQuery,
  useUploadPackagePhotoMutation,
  useGetPackageThumbnailQuery,
  useGetRecentCarriersQuery,
  useListParkingSpacesQuery,
  useGetParkingSpaceQuery,
  useRequestTestRingMutation,
  useListRecurringAuthorizationsQuery,
  useGetRecurringAuthorizationQuery,
  useListShiftNotesQuery,
  useCreateShiftNoteMutation,
  useGetShiftNoteQuery,
  useConfirmShiftNoteMutation,
  useGetSiteQuery,
  useGetSiteSetupQuery,
  useListUnitsQuery,
  useGetUnitQuery,
  useListVisitsQuery,
  useCreateVisitMutation,
  useGetVisitQuery,
  useUpdateVisitMutation,
  useCancelVisitMutation,
  useMarkVisitEntryMutation,
  useMarkVisitExitMutation,
  useRetryVisitParkingMutation,
  useListVisitorSuggestionsQuery,
  useUpgradeToSocketQuery,
} = injectedRtkApi;
