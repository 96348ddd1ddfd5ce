import type { Language } from '@lerem/core/api/fields';
import type { Company } from '../../test/journeys/support/company';
import { heightFor } from '../../test/journeys/support/open-phone';
import { launchFor } from './launch';
import type { Shot } from './shots';

export interface Look {
  language: Language;
  theme: 'dark' | 'light';
  strain: 'plain' | 'long-names' | 'large-text';
  widths: number[];
  height?: number;
}

export interface Picture {
  name: string;
  look: string;
  path: string;
}

/** A string's key, an unfilled blank, an error code or a failed calculation. */
const RAW_TEXT = /\{\{|\bundefined\b|\bNaN\b|\[object|^[a-z]+[._][\w.]+$/m;

/** One picture for each width, and whatever went wrong on the way. */
export async function take(company: Company, shot: Shot, look: Look) {
  const { language, theme, strain, widths, height } = look;
  const { phone, walk, settle } = await launchFor(company, shot, {
    language,
    theme,
    width: widths[0],
    height,
    textScale: strain === 'large-text' ? 2 : 1,
  });
  const faults: string[] = [];
  await walk().catch((error: Error) => faults.push(error.message));

  const pictures: Picture[] = [];
  for (const width of widths) {
    if (pictures.length > 0) {
      await phone.page.setViewportSize({
        width,
        height: height ?? heightFor(width),
      });
      await settle();
    }
    const label = [language, theme, width, strain].join('-');
    const path = await phone.screenshot(`screens/${shot.name}/${label}`);
    pictures.push({ name: shot.name, look: label, path });
  }

  const raw = RAW_TEXT.exec(await phone.page.innerText('body'));
  if (raw) {
    faults.push(`It shows raw text: ${raw[0]}`);
  }
  const isStaged = (text: string) =>
    shot.answer && text.includes('status of 500');
  faults.push(...phone.complaints.filter(text => !isStaged(text)));
  await phone.close();
  return { pictures, faults };
}
