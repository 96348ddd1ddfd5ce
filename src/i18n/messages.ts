import { i18n } from './i18n';
import { resources } from './resources';

const { errors, fieldErrors } = resources.en.translation;

/** What went wrong with a call. A newer server may send a code that is new to us. */
export function failureMessage({ code }: { code: string }): string {
  return i18n.t(`errors.${isKeyOf(errors, code) ? code : 'unknown'}`);
}

/** Words a schema's refusal of one field, or a server's error code, for a form. */
export function fieldMessage(code: string | undefined): string | undefined {
  if (code === undefined) {
    return undefined;
  }
  return isKeyOf(errors, code)
    ? failureMessage({ code })
    : i18n.t(`fieldErrors.${isKeyOf(fieldErrors, code) ? code : 'invalid'}`);
}

function isKeyOf<Strings extends object>(
  strings: Strings,
  key: string,
): key is keyof Strings & string {
  return Object.keys(strings).includes(key);
}
