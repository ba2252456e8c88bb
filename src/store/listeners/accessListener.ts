export function startAccessListener(): void {}
