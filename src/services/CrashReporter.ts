interface CrashIdentity {
  staffId: string;
  siteId: string | null;
}

export interface CrashReporter {
  /** Attaches `identity` to each report. While it is null, nothing is sent. */
  setIdentity(identity: CrashIdentity | null): void;
  reportError(error: Error): void;
}
