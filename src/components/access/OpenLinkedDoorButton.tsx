export function OpenLinkedDoorButton(_props: {needsParking: boolean}): null {
  return null;
}
