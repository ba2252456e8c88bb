export function startPackagesListener(): void {}
