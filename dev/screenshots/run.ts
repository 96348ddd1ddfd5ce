import { SCREENSHOTS } from '../../test/journeys/support/phone';
import { membersOf } from '../company/demo';
import { PEOPLE } from '../company/people';
import { writeContactSheets } from './contact-sheets';
import { readOptions, USAGE } from './options';
import { withStage, type Stage } from './stage';
import { take, type Look, type Picture } from './take';

const options = await Promise.resolve()
  .then(readOptions)
  .catch((error: Error) => {
    console.error(`${USAGE}\n\n${error.message}`);
    return process.exit(1);
  });

const pictures = new Map<string, Picture[]>(
  options.shots.map(({ name }) => [name, []]),
);

async function takeAll({ company }: Stage, strain: Look['strain']) {
  const { width: widths, height } = options;
  const queue = options.shots
    .flatMap(shot =>
      options.language.flatMap(language =>
        options.theme.map(theme => ({
          shot,
          look: { language, theme, strain, widths, height },
        })),
      ),
    )
    .values();

  async function takeInTurn() {
    for (const { shot, look } of queue) {
      const taken = await take(company, shot, look);
      pictures.get(shot.name)?.push(...taken.pictures);
      for (const fault of taken.faults) {
        console.error(`${shot.name} (${taken.pictures[0]?.look}): ${fault}`);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: options.jobs }, takeInTurn));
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

await withStage(async stage => {
  for (const strain of options.strain.filter(each => each !== 'long-names')) {
    await takeAll(stage, strain);
  }
  if (options.strain.includes('long-names')) {
    await lengthenNames(stage);
    await takeAll(stage, 'long-names');
  }
});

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
