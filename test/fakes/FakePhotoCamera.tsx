export function FakePhotoCamera(): null {
  return null;
}
