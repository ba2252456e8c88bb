const SERVER_ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?)(?:\/\S*)?$/;

/** Returns the origin of a typed or pasted address, HTTPS by default, or null if it is invalid. */
export function parseServerUrl(address: string): string | null {
  const match = SERVER_ADDRESS.exec(address.trim().toLowerCase());
  return match && `${match[1] ?? 'https'}://${match[2]}`;
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
