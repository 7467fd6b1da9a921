import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createCurrentDraft, createDeployment } from '../support/deployment.js';
import { createCustomer, sendInvoice } from '../support/invoices.js';
import { sendMessage } from '../support/messages.js';

const deployment = await createDeployment();
after(deployment.destroy);
const instance = await deployment.startInstance();

describe('after SMTP was stopped and restarted', () => {
  let owner;
  let customer;
  let signInResponse;

  before(async () => {
    owner = await deployment.createOwner(instance);
    const advisor = await deployment.createAdvisor(instance, owner);
    customer = await createCustomer(owner);
    const draft = await createCurrentDraft(owner, { customerId: customer.id });

    await deployment.smtp.stop();
    signInResponse = await instance.agent
      .post('/auth/code')
      .send({ email: 'layla@example.com' });
    await sendMessage(advisor);
    await readBody(sendInvoice(owner, draft));
    await instance.waitForOutput('"taskName":"send_notification_email"');
    await instance.waitForOutput('"taskName":"send_invoice_email"');
    await deployment.smtp.start();
    await deployment.waitForEmptyQueue();
  });

  test('the queued invoice arrives once', () => {
    assert.equal(deployment.listEmails(customer.email).length, 1);
  });

  test('the queued notification arrives once', () => {
    assert.equal(deployment.listEmails(owner.user.email).length, 1);
  });

  test('a sign-in code was refused instead of queued', () => {
    assert.deepEqual(
      [signInResponse.status, deployment.listEmails('layla@example.com')],
      [503, []],
    );
  });
});
