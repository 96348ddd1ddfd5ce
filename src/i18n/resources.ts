import ar from './locales/ar.json';
import ckb from './locales/ckb.json';
import en from './locales/en.json';

export const resources = {
  en: { translation: en },
  ar: { translation: ar },
  ckb: { translation: ckb },
};
