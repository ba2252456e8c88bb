export function startPushListener(): void {}
