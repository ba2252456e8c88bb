export interface CrashReporter {}
