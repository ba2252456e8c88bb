export function UnreadShiftNotes(): null {
  return null;
}
