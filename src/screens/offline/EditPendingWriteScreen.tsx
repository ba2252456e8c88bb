export function EditPendingWriteScreen(): null {
  return null;
}
