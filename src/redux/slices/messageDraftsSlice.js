import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export const EMPTY_DRAFT = { body: '', file: null, id: null };

/** Unsent chat input by draft key. It survives leaving a thread, and is never written to storage. */
const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    // Changed content is another message, so it loses the id of an earlier attempt.
    draftChanged(drafts, { payload: { draftKey, ...changes } }) {
      drafts[draftKey] = {
        ...EMPTY_DRAFT,
        ...drafts[draftKey],
        id: null,
        ...changes,
      };
    },
    // What was typed while the request ran stays in the input.
    draftSent(drafts, { payload: { draftKey, threadId, sentDraft } }) {
      const { body, file } = drafts[draftKey] ?? EMPTY_DRAFT;
      delete drafts[draftKey];
      drafts[threadId] = {
        ...EMPTY_DRAFT,
        body: body.startsWith(sentDraft.body)
          ? body.slice(sentDraft.body.length)
          : body,
        file: file?.uri === sentDraft.file?.uri ? null : file,
      };
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => ({})),
});

export const { draftChanged, draftSent } = messageDraftsSlice.actions;
export default messageDraftsSlice.reducer;
