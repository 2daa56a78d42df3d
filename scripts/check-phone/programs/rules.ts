import { utf8toString } from '@exodus/bytes/utf8.js';
import { takingsCsv } from '../../../src/csv/takingsCsv';
import { cornerFormOf, readCornerForm } from '../../../src/domain/forms/cornerForm';
import { jobFormOf, readJobForm } from '../../../src/domain/forms/jobForm';
import { foldForSearch } from '../../../src/domain/search';
import { wordsFor } from '../../../src/i18n/words';
import { crashReport } from '../../../src/services/crashReport';
import { connect } from '../../../src/storage/connect';
import { searchCustomers } from '../../../src/storage/customerSearch';
import { saveCustomerAndVehicle } from '../../../src/storage/vehicles';
import type { OneJob } from './job';

/** Whatever leans on the engine or on a library: Unicode, plurals, errors, stacks, decimals, SQL and CSV. */
export async function ruleResults({
  job,
  profile,
  customer,
  vehicle,
  corners,
}: OneJob): Promise<string> {
  const t = wordsFor('UK');
  const statements: unknown[] = [];
  const db = connect({
    async execute(...statement) {
      statements.push(statement);
      return [];
    },
    close: async () => undefined,
  });
  await saveCustomerAndVehicle(db, customer, vehicle);
  await searchCustomers(db, 'o’brien', null);

  const corner = cornerFormOf(corners[0], profile.units);
  const crash = crashReport(new TypeError(customer.name));
  return JSON.stringify({
    statements,
    folded: foldForSearch('Seán O’Brien-Nguyễn, Łódź'),
    plurals: [0, 1, 2].map((count) => t('customers.vehicleCount', { count })),
    corner: readCornerForm(
      { ...corner, torque: { ...corner.torque, text: '1,200' } },
      { jobId: job.id, position: 'FL' },
      [],
    ),
    job: readJobForm({ ...jobFormOf(job), odometer: '1.2.3' }, 'GBP'),
    csv: utf8toString(takingsCsv(t, [{ ...job, paid: 0, owed: job.price }], true)),
    crash: [crash.kind, crash.positions.length > 0],
  });
}
