import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useFilePicker } from '../../../../components/files/useFilePicker';
import { useAction } from '../../../../hooks/useAction';

/**
 * Picks a file and passes `{ id, file, onProgress }` to `sendFile`. After a failure, `retry` sends
 * the same file under the same `id`. Render `<UploadStatus upload={…} />` once.
 */
export function useFileUpload(sendFile) {
  const [attempt, setAttempt] = useState();
  const [progress, setProgress] = useState(0);
  const sending = useAction(async nextAttempt => {
    setAttempt(nextAttempt);
    setProgress(0);
    await sendFile({ ...nextAttempt, onProgress: setProgress });
  });
  const picker = useFilePicker({
    onPick: file => sending.run({ id: createUuid(), file }),
  });
  return {
    pickFile: picker.open,
    sheets: picker.sheets,
    fileName: attempt?.file.name,
    progress,
    isRunning: sending.isRunning,
    error: sending.error,
    retry: () => sending.run(attempt),
  };
}
