export function FakeCallVideo(): null {
  return null;
}
