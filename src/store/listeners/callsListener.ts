export function startCallsListener(): void {}
