import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { useQueuedEdits } from '@/hooks/sync/use-queued-edits';
import { updateProfileEdit, type ProfilePatch } from '@/lib/account/profile-collection';
import { getErrorCodeText } from '@/lib/i18n/error-text';

/** The returned function resolves to whether the edit is stored. */
export function useUpdateProfile(): (patch: ProfilePatch) => Promise<boolean> {
  const enqueueEdit = useEnqueueEdit();
  return (patch) => enqueueEdit(updateProfileEdit, patch);
}

/** Returns why the server refused the queued nickname, until it is corrected or given up. */
export function useNicknameRefusal(): string | undefined {
  const rowId = updateProfileEdit.getRowId({ display_name: '' });
  const refusalCode = useQueuedEdits().find((edit) => edit.rowId === rowId)?.refusalCode;
  return refusalCode && getErrorCodeText(refusalCode);
}
