import type { Company } from '../../test/journeys/support/company';
import type { Phone } from '../../test/journeys/support/phone';
import { faultFinder } from './faults';
import { launchFor } from './launch';
import { restyle, type Look } from './looks';
import type { Shot } from './shots';

export interface Picture {
  name: string;
  look: string;
  path: string;
  faults: string[];
}

/** One picture for each look, from as few launches as can give them. */
export async function take(company: Company, shot: Shot, looks: Look[]) {
  const pictures: Picture[] = [];
  let open: Awaited<ReturnType<typeof arrive>> | undefined;

  for (const [index, look] of looks.entries()) {
    if (!open || !(await restyle(open.phone, look, looks[index - 1]!))) {
      await open?.phone.close();
      open = await arrive(company, shot, look);
    }
    const { phone, findFaults } = open;
    const isFirstOf = (trait: 'language' | 'theme') =>
      looks.find(each => each[trait] === look[trait]) === look;
    const isAudited =
      look.label.endsWith('plain') &&
      (isFirstOf('language') || isFirstOf('theme'));
    pictures.push({
      name: shot.name,
      look: look.label,
      path: await phone.screenshot(`screens/${shot.name}/${look.label}`),
      faults: [
        ...(await findFaults(look.language)),
        ...(isAudited ? await audit(phone) : []),
        ...phone.complaints.splice(0).filter(text => !shot.logs?.test(text)),
      ],
    });
  }
  await open?.phone.close();
  return pictures;
}

async function arrive(company: Company, shot: Shot, look: Look) {
  const { language, theme, width, height, textScale } = look;
  let findFaults!: ReturnType<typeof faultFinder>;
  const { phone, walk } = await launchFor(company, shot, {
    ...{ language, theme, width, height, textScale },
    async beforeLaunch(page) {
      findFaults = faultFinder(page);
    },
  });
  await walk().catch((error: Error) => phone.complaints.push(error.message));
  return { phone, findFaults };
}

const audit = (phone: Phone) =>
  phone.expectAccessible().then(
    () => [],
    (error: Error) => [`axe: ${error.message}`],
  );
