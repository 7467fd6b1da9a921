import * as yup from 'yup';
import { createTextField } from './fields.js';

export const MAX_MESSAGE_LENGTH = 4000;

/** `context.hasAttachment` makes the text optional. */
export const messageSchema = yup.object({
  body: createTextField(Infinity)
    .max(MAX_MESSAGE_LENGTH, 'message_too_long')
    .when('$hasAttachment', ([hasAttachment], field) =>
      hasAttachment ? field : field.required('required'),
    ),
});
