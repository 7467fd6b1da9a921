import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export function findSignInCode(email) {
  return email.text.match(/^\d{6}$/m)?.[0];
}

/**
 * Starts a loopback SMTP server that keeps every e-mail in `emails`, newest first.
 * `getRefusalCode(address)` can return an SMTP reply code that refuses a recipient, and
 * `waitForAcceptance()` can delay the reply.
 */
export async function startSmtpCatcher({
  port = 0,
  onEmail,
  getRefusalCode,
  waitForAcceptance,
} = {}) {
  const emails = [];
  async function storeEmail(stream) {
    const { to, replyTo, subject, text, html, messageId, attachments } =
      await simpleParser(stream);
    const email = {
      to: to.value[0].address,
      replyTo: replyTo?.value[0].address,
      subject,
      text,
      html,
      messageId,
      attachments,
    };
    emails.unshift(email);
    onEmail?.(email);
  }
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onRcptTo({ address }, _session, callback) {
      await waitForAcceptance?.();
      const responseCode = getRefusalCode?.(address);
      callback(
        responseCode &&
          Object.assign(new Error(`Refused ${address}`), { responseCode }),
      );
    },
    onData: (stream, _session, callback) =>
      storeEmail(stream).then(() => callback(), callback),
  });
  smtpServer.on('error', error =>
    console.warn(`SMTP catcher connection failed: ${error.message}`),
  );
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    emails,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
