import { deepStrictEqual } from 'node:assert';
import { launchBrowser } from '../../test/journeys/support/browser';
import { buildApp } from '../../test/journeys/support/build-app';
import {
  startCompany,
  type Company,
} from '../../test/journeys/support/company';
import type { Demo } from '../company/demo';
import { seedCompany } from '../company/seed';

const THURSDAY = '2027-03-18';

export interface Stage {
  company: Company;
  demo: Demo;
}

/** Runs `work` on the demo company, on a fixed afternoon, and clears it all away. */
export async function withStage<T>(
  work: (stage: Stage) => Promise<T>,
  { release = false } = {},
): Promise<T> {
  const app = await buildApp({ release });
  const browser = await launchBrowser({ handleSIGINT: false });
  // With no browser the work fails, and the database is then dropped as usual.
  process.on('SIGINT', () => browser.close());
  const company = await startCompany({
    browser,
    appFolder: app.folder,
    assertEqual: deepStrictEqual,
  });
  try {
    await company.setTime('15:24', THURSDAY);
    // The demo brings a head office of its own.
    await company.hr.updateSite(company.site.id, { name: 'City branch' });
    const demo = {
      ...company.deps,
      hr: company.hr,
      openedAt: company.clock.now(),
    };
    await seedCompany(demo);
    // PostgreSQL dates a payslip by its own clock.
    await company.database?.pool.query(
      `with slips as (update payslips set published_at = $1 returning id)
       update private.notifications set created_at = $1
       where ref_id in (select id from slips)`,
      [new Date(demo.openedAt)],
    );
    return await work({ company, demo });
  } finally {
    await browser.close();
    // The phones went with the browser.
    company.phones.length = 0;
    await Promise.all([company.close(), app.remove()]);
  }
}
