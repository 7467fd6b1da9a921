import { formatAmount } from '@marsa/domain/money';
import { formatNotificationParams } from '@marsa/domain/notifications';
import { findUser } from '../auth/queries.js';
import { renderEmail } from '../email/render.js';
import { getTranslator } from '../i18n/index.js';
import { findNotification } from './queries.js';

async function sendNotificationEmail({ pool, mailer }, { notificationId }) {
  const notification = await findNotification(pool, notificationId);
  const user = notification && (await findUser(pool, notification.userId));
  // Closing an account deletes its notifications and its address.
  if (!user?.email) {
    return;
  }
  const { companyName, type, params } = notification;
  const { email, language } = user;
  const t = getTranslator(language);
  const formatMoney = amount => t('money', { amount: formatAmount(amount) });
  const values = {
    companyName,
    ...formatNotificationParams(params, language, formatMoney),
  };
  const subject = t(`notifications.types.${type}.title`, values);
  await mailer.sendMail({
    id: `notification-${notificationId}`,
    to: email,
    subject,
    ...renderEmail({
      language,
      heading: subject,
      paragraphs: [t(`notifications.types.${type}.body`, values)],
      note: t('notifications.emailNote', { companyName }),
    }),
  });
}

export const notificationTasks = {
  send_notification_email: sendNotificationEmail,
};
