import type {ApiError} from '../../api/errors';
import type {MovementRequest, NewVisitRequest} from '../../api/generated';

export const QUEUE_FORMAT_VERSION = 1;

interface BaseWrite {
  /** The id of the row that the write creates or changes. Writes on one row depend on each other. */
  subjectId: string;
  /** Names the row to the user, also after its cached copy is gone. */
  subjectName: string;
}

type Timed<Body> = Body & {at: string};

export type CreateVisitWrite = BaseWrite & {kind: 'createVisit'; body: Timed<NewVisitRequest>};

/** A request that can be sent later. Each is idempotent on the server. */
export type Write =
  | CreateVisitWrite
  | (BaseWrite & {kind: 'markEntry'; body: Timed<MovementRequest>})
  | (BaseWrite & {kind: 'markExit'; body: Timed<MovementRequest>});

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
