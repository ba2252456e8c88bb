/** Calls `callback` every `intervalMs` until `signal` aborts. */
export function startInterval(signal: AbortSignal, intervalMs: number, callback: () => void): void {
  const timer = setInterval(callback, intervalMs);
  signal.addEventListener('abort', () => clearInterval(timer));
}
