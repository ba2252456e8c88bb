export function FakeVideoPlayer(): null {
  return null;
}
