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
