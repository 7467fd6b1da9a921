import { Router } from 'express';
import Handlebars from 'handlebars';

const INBOX_PAGE_SIZE = 30;

const renderInbox = Handlebars.compile(`<!doctype html>
<meta charset="utf-8"><title>Marsa dev inbox</title>
<body style="max-width: 680px; margin: 24px auto; font: 15px/1.5 system-ui">
<h1>Inbox</h1>
{{#each emails}}
  <details {{#if @first}}open{{/if}} style="padding: 8px 0; border-top: 1px solid #ddd">
    <summary><b>{{subject}}</b> to {{to}} {{#each attachments}}[{{filename}}]{{/each}}</summary>
    <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target=_blank>{{html}}" style="width: 100%; height: 520px; border: 0"></iframe>
  </details>
{{else}}
  <p>No e-mail yet.</p>
{{/each}}`);

/** Shows the SMTP catcher's e-mails. Both routes filter by the `to` parameter. */
export function createInboxRouter(emails) {
  const filterEmails = ({ to }) =>
    emails.filter(email => !to || email.to === String(to).toLowerCase());
  const router = Router();

  router.get('/emails', (request, response) => {
    response.json({
      items: filterEmails(request.query).map(({ to, subject, text }) => ({
        to,
        subject,
        text,
      })),
    });
  });

  router.get('/inbox', (request, response) => {
    response.send(
      renderInbox({
        emails: filterEmails(request.query).slice(0, INBOX_PAGE_SIZE),
      }),
    );
  });

  return router;
}
