import { useState } from 'react';

// iOS refuses to present a modal or a system picker while another modal is being dismissed.
const DISMISSAL_DURATION_MS = 150;

/** Open state of a bottom sheet. `open(value)` keeps a value for the sheet, such as the tapped row. */
export function useSheet() {
  const [{ isOpen, value }, setState] = useState({ isOpen: false });
  const close = () => setState(state => ({ ...state, isOpen: false }));
  return {
    isOpen,
    value,
    open: nextValue => setState({ isOpen: true, value: nextValue }),
    close,
    /** Closes the sheet, then runs `action`, which may open another one. */
    closeThen(action) {
      close();
      setTimeout(action, DISMISSAL_DURATION_MS);
    },
  };
}
