import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** `sendMail` takes a nodemailer message, plus an optional `senderName` and a stable `id` for its Message-ID. */
export function createSmtpMailer({ smtpUrl, mailFrom, publicUrl }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const { hostname } = new URL(publicUrl);
  return {
    sendMail: ({ id, senderName = 'Marsa', ...message }) =>
      transport.sendMail({
        from: { name: senderName, address: mailFrom },
        messageId: id && `<${id}@${hostname}>`,
        ...message,
      }),
  };
}

/**
 * Returns whether the SMTP server refused this recipient or this message for good. A refused login
 * or sender is a fault of our configuration, and worth retrying.
 */
export function isPermanentRefusal(error) {
  return (
    error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command)
  );
}
