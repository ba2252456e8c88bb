export function startAlertsListener(): void {}
