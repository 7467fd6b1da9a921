import { parseInput } from '@marsa/domain/fields';
import { messageSchema } from '@marsa/domain/messages';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useAction } from '../../../hooks/useAction';
import { useSendMessage } from '../../../hooks/useMessages';
import { useCompanyId } from '../../../hooks/useSession';
import {
  draftChanged,
  draftSent,
  EMPTY_DRAFT,
} from '../../../redux/slices/messageDraftsSlice';

/** The input stays until the server has it, and a retry repeats its id. */
export function useComposer(threadId, onThreadStarted) {
  const dispatch = useDispatch();
  const companyId = useCompanyId();
  const sendMessage = useSendMessage();
  const draftKey = threadId ?? `new:${companyId}`;
  const draft = useSelector(
    state => state.messageDrafts[draftKey] ?? EMPTY_DRAFT,
  );
  const [progress, setProgress] = useState(0);
  const changeDraft = changes =>
    dispatch(draftChanged({ draftKey, ...changes }));
  const { fieldErrors } = parseInput(messageSchema, draft, {
    hasAttachment: Boolean(draft.file),
  });

  const submission = useAction(async () => {
    const id = draft.id ?? createUuid();
    // A new thread takes the id of its first message, so a retry starts no second thread.
    const targetThreadId = threadId ?? id;
    changeDraft({ id });
    setProgress(0);
    await sendMessage({
      ...draft,
      id,
      threadId: targetThreadId,
      onProgress: setProgress,
    });
    dispatch(
      draftSent({ draftKey, threadId: targetThreadId, sentDraft: draft }),
    );
    if (!threadId) {
      onThreadStarted(targetThreadId);
    }
  });

  const inputError =
    fieldErrors?.body === 'required' ? undefined : fieldErrors?.body;
  return {
    draft,
    changeDraft,
    progress,
    canSend: !fieldErrors,
    send: submission.run,
    isSending: submission.isRunning,
    error: inputError ?? submission.error,
  };
}
