export function startCamerasListener(): void {}
