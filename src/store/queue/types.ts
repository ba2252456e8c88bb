import type {ApiError} from '../../api/errors';
import type {
  EntryRequest,
  HandOverRequest,
  MovementRequest,
  NewPackageRequest,
  NewVisitRequest,
  OpenFailureRequest,
} from '../../api/generated';

export const QUEUE_FORMAT_VERSION = 1;

interface BaseWrite<Kind, Body> {
  kind: Kind;
  /** The id of the visit, package or access point that the write concerns. */
  subjectId: string;
  /** The visitor's name, the package's unit label, or the access point's name. */
  subjectName: string;
  body: Body;
}

type Timed<Body, Field extends string = 'at'> = Body & Record<Field, string>;

export interface CreateVisitWrite extends BaseWrite<'createVisit', Timed<NewVisitRequest>> {
  /** True if the server may hold an earlier attempt with the same id and other values. */
  isCorrection?: boolean;
}

export type CreatePackageWrite = BaseWrite<'createPackage', Timed<NewPackageRequest, 'receivedAt'>>;
export type UploadPhotoWrite = BaseWrite<'uploadPhoto', Timed<{fileName: string}>>;
export type HandOverWrite = BaseWrite<'handOverPackage', Timed<HandOverRequest, 'deliveredAt'>>;

/** A request that can be sent later. Each is idempotent on the server. */
export type Write =
  | CreateVisitWrite
  | BaseWrite<'markEntry', Timed<EntryRequest>>
  | BaseWrite<'markExit', Timed<MovementRequest>>
  | CreatePackageWrite
  | UploadPhotoWrite
  | HandOverWrite
  | BaseWrite<'logOpenFailure', Timed<OpenFailureRequest>>;

/** The stored format. A change to it needs a new version and a migration in `loadQueue`. */
export interface QueueEntry {
  version: typeof QUEUE_FORMAT_VERSION;
  sequence: number;
  write: Write;
  /** True once an attempt has started, after which the server may hold the write. */
  wasSent: boolean;
  /** Set when the server refused the write permanently. It then needs the user's review. */
  rejection: ApiError | null;
}
