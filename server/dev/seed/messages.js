import { randomUUID } from 'node:crypto';
import { addDays } from '@marsa/domain/dates';
import { readBody } from '../actors.js';

/** Each message is `[role, time, body]`. */
const THREADS = [
  {
    ageDays: 19,
    messages: [
      ['client', '14:20', 'Do I charge VAT to a customer in Germany?'],
      [
        'advisor',
        '14:41',
        'Usually not. Services for a customer outside the UAE are zero-rated, so choose 0% on the invoice.',
      ],
      ['client', '14:45', 'Perfect, thank you.'],
    ],
  },
  {
    ageDays: 1,
    messages: [
      ['client', '10:02', "Can I claim the VAT on last week's client dinner?"],
      [
        'advisor',
        '10:09',
        "No, VAT on entertaining clients can't be recovered. Half of the cost still counts for corporate tax.",
      ],
      [
        'advisor',
        '10:10',
        "Send me the receipt and I'll check how it's booked.",
      ],
    ],
  },
];

/** Everything is read, except the advisor's last answer. */
export async function seedMessages({ owner, advisor, currentDate, setDate }) {
  for (const { ageDays, messages } of THREADS) {
    const path = `/threads/${randomUUID()}/messages`;
    let lastMessage;
    for (const [role, time, body] of messages) {
      setDate(addDays(currentDate, -ageDays), time);
      const sender = role === 'client' ? owner : advisor;
      if (lastMessage) {
        await readBody(sender.post(`${path}/${lastMessage.id}/read`));
      }
      lastMessage = await readBody(sender.post(path, { body }));
    }
    await readBody(advisor.post(`${path}/${lastMessage.id}/read`));
  }
}
