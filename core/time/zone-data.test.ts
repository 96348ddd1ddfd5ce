import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const require = createRequire(import.meta.url);

// After upgrading moment-timezone, `npx vitest run zone-data --update` writes the file again.
it('holds this century of the IANA time zone data that moment-timezone ships', async () => {
  const { tz } = require('moment-timezone/moment-timezone-utils');
  const {
    version,
    zones,
    links,
  } = require('moment-timezone/data/packed/latest.json');
  const century = zones.map(zone =>
    tz.pack(tz.filterYears(tz.unpack(zone), 2000, 2099)),
  );

  await expect(
    `${JSON.stringify({ version, zones: century, links }, null, 2)}\n`,
  ).toMatchFileSnapshot('zone-data.json');
});
