import { once } from 'node:events';
import { promisify } from 'node:util';
import { addDays, addMonths, getMonthStart } from '@marsa/domain/dates';
import supertest from 'supertest';
import { createClock } from '../../src/adapters/clock.js';
import { createApp } from '../../src/app.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createActor, readBody, scopeToCompany } from '../actors.js';
import { seedAppointments } from './appointments.js';
import { seedCases } from './cases.js';
import { markPastEmailsSent } from './invoiceEmails.js';
import { seedInvoices } from './invoices.js';
import { seedLogo } from './logo.js';
import { seedMessages } from './messages.js';
import { seedPeople } from './people.js';
import { seedTax } from './tax.js';
import { seedTransactions } from './transactions.js';

export const TEST_LOGINS = {
  owner: 'layla@example.com',
  advisor: 'sara@example.com',
};

function buildCompany(currentDate, firstMonth) {
  return {
    legalName: 'Palm Studio FZCO',
    jurisdictionType: 'freezone',
    jurisdiction: 'ifza',
    licenceNo: 'IFZA-48213',
    licenceIssueDate: firstMonth,
    licenceExpiry: addDays(currentDate, 30),
    vatRegistered: true,
    vatRegistrationDate: firstMonth,
    trn: '100482130000003',
    ctRegistered: true,
    ctTrn: '100482131000003',
    address: 'Office 214, Building A2, Dubai Digital Park, Dubai',
    iban: 'AE070331234567890123456',
  };
}

/** Migrates, then plays a year of activity through the API into a database that has no user yet. */
export async function seedDatabaseOnce(serverDependencies) {
  await migrateDatabase(serverDependencies);
  const { rowCount } = await serverDependencies.pool.query(
    'SELECT 1 FROM users LIMIT 1',
  );
  if (rowCount > 0) {
    return;
  }
  const currentDate = serverDependencies.clock.getCurrentDate();
  const firstMonth = getMonthStart(addMonths(currentDate, -12));
  let simulatedTime;
  const setDate = (date, time = '09:30') => {
    simulatedTime = new Date(
      Math.min(new Date(`${date}T${time}+04:00`), Date.now()),
    );
  };
  setDate(firstMonth);
  const dependencies = {
    ...serverDependencies,
    clock: createClock(() => simulatedTime),
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const agent = supertest(httpServer);

  const advisor = await createActor(dependencies, agent, {
    email: TEST_LOGINS.advisor,
    name: 'Sara Khalil',
    role: 'advisor',
  });
  const client = await createActor(dependencies, agent, {
    email: TEST_LOGINS.owner,
    name: 'Layla Mansour',
  });
  const company = await readBody(
    client.post('/companies', buildCompany(currentDate, firstMonth)),
  );
  const context = {
    dependencies,
    agent,
    currentDate,
    firstMonth,
    setDate,
    owner: scopeToCompany(client, company),
    advisor: scopeToCompany(advisor, company),
  };

  await seedTransactions(context);
  await seedLogo(context);
  await seedInvoices(context);

  await seedPeople(context);
  await seedTax(context);
  await seedCases(context);
  await seedAppointments(context);

  await seedMessages(context);

  await markPastEmailsSent(context);

  await promisify(httpServer.close.bind(httpServer))();
}
