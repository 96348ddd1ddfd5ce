import arEngine from './locales/ar/engine.json';
import arRecords from './locales/ar/records.json';
import arSelfservice from './locales/ar/selfservice.json';
import arShell from './locales/ar/shell.json';
import ckbEngine from './locales/ckb/engine.json';
import ckbRecords from './locales/ckb/records.json';
import ckbSelfservice from './locales/ckb/selfservice.json';
import ckbShell from './locales/ckb/shell.json';
import enEngine from './locales/en/engine.json';
import enRecords from './locales/en/records.json';
import enSelfservice from './locales/en/selfservice.json';
import enShell from './locales/en/shell.json';

export const resources = {
  en: {
    translation: { ...enShell, ...enEngine, ...enRecords, ...enSelfservice },
  },
  ar: {
    translation: { ...arShell, ...arEngine, ...arRecords, ...arSelfservice },
  },
  ckb: {
    translation: {
      ...ckbShell,
      ...ckbEngine,
      ...ckbRecords,
      ...ckbSelfservice,
    },
  },
};
