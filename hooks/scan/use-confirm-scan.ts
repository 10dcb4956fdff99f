import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { useScheduleContext } from '@/hooks/planner/use-schedule-context';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { updateProfileEdit } from '@/lib/account/profile-collection';
import { buildRequest, type Schema } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import { itemsCollection, slotsCollection } from '@/lib/planner/collections';
import { buildConfirmRequest, type Confirmation } from '@/lib/scan/scan-requests';
import { addMissingRows } from '@/lib/sync/rows';

type ConfirmReply = Schema<'ScanConfirmReply'>;

/** Saves the rows and their review sessions in one request, and shows them in the planner. */
export function useConfirmScan(
  onConfirmed: (reply: ConfirmReply) => void,
): UseMutationResult<ConfirmReply, Error, Confirmation> {
  const { api, cache, editQueue } = useAccount();
  const enqueueEdit = useEnqueueEdit();
  const getScheduleContext = useScheduleContext();

  async function confirmScan(confirmation: Confirmation): Promise<ConfirmReply> {
    // A class that is still queued would otherwise outlive the timetable that is being replaced.
    await editQueue.flushEditQueue();
    const context = getScheduleContext();
    const request = buildRequest('post', '/scan/confirm', {
      body: buildConfirmRequest(confirmation, context),
    });
    const reply = await api.sendRequest(request, IDEMPOTENT_REQUEST);
    await cache.updateData(slotsCollection, () => reply.slots);
    await cache.updateData(itemsCollection, (items) => addMissingRows(items, reply.items));
    if (confirmation.weekAMonday !== context.timetable.weekAMonday) {
      await enqueueEdit(updateProfileEdit, { week_a_monday: confirmation.weekAMonday });
    }
    return reply;
  }

  return useMutation({ mutationFn: confirmScan, onSuccess: onConfirmed });
}
