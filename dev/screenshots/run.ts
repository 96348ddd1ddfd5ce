import { SCREENSHOTS } from '../../test/journeys/support/phone';
import { membersOf } from '../company/demo';
import { PEOPLE } from '../company/people';
import { writeContactSheets } from './contact-sheets';
import { looksOf } from './looks';
import { readOptions, USAGE, type Options } from './options';
import { withStage, type Stage } from './stage';
import { take, type Picture } from './take';

const options = await Promise.resolve()
  .then(readOptions)
  .catch((error: Error) => {
    console.error(`${USAGE}\n\n${error.message}`);
    return process.exit(1);
  });

const pictures = new Map<string, Picture[]>(
  options.shots.map(({ name }) => [name, []]),
);

async function takeAll({ company }: Stage, strains: Options['strain']) {
  const looks = looksOf(options, strains);
  const queue = options.shots.values();

  async function takeInTurn() {
    for (const shot of queue) {
      const taken = await take(company, shot, looks);
      pictures.get(shot.name)?.push(...taken);
      report(taken);
    }
  }
  await Promise.all(Array.from({ length: options.jobs }, takeInTurn));
}

function report(taken: Picture[]) {
  for (const fault of new Set(taken.flatMap(({ faults }) => faults))) {
    const spoilt = taken.filter(({ faults }) => faults.includes(fault));
    const looks = spoilt.map(({ look }) => look).join(' ');
    console.error(`${spoilt[0]!.name}: ${fault}\n  in ${looks}`);
    process.exitCode = 1;
  }
}

async function lengthenNames({ company, demo }: Stage) {
  const members = await membersOf(demo, PEOPLE);
  const sites = [
    { id: company.site.id, name: 'City branch' },
    ...members.map(({ site }) => site),
  ];
  for (const { id, name } of members.map(({ employee }) => employee)) {
    await demo.hr.updateEmployee(id, {
      name: `${name} Abdulrahman Mohammed-Amin Barzinji`,
    });
  }
  for (const { id, name } of sites) {
    await demo.hr.updateSite(id, {
      name: `${name} and northern distribution centre, Gate 12`,
    });
  }
}

await withStage(
  async stage => {
    await takeAll(
      stage,
      options.strain.filter(each => each !== 'long-names'),
    );
    if (options.strain.includes('long-names')) {
      await lengthenNames(stage);
      await takeAll(stage, ['long-names']);
    }
  },
  { release: options.build === 'release' },
);

const inOrder = [...pictures.values()].flatMap(ofShot =>
  ofShot.sort((a, b) => a.look.localeCompare(b.look)),
);
const sheets = await writeContactSheets(
  inOrder,
  `${SCREENSHOTS}/${options.sheets}`,
);
console.log(
  `${inOrder.length} pictures are in ${SCREENSHOTS}/screens, and on these sheets:`,
);
console.log(sheets.join('\n'));
