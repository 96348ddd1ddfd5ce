import type { Language } from '@lerem/core/api/fields';
import type { Mail } from '../mail/mailer';

interface Wording {
  direction: 'ltr' | 'rtl';
  subject: string;
  lead: string;
  expiry(minutes: number): string;
  warning: string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    direction: 'ltr',
    subject: 'Your Lerem sign-in code',
    lead: 'Enter this code in Lerem to sign in:',
    expiry: minutes => `It works once, and expires in ${minutes} minutes.`,
    warning:
      'Do not share it with anyone. If you did not ask for it, ignore this message.',
  },
  ar: {
    direction: 'rtl',
    subject: 'رمز الدخول إلى حسابك في ليرم',
    lead: 'أدخل هذا الرمز في ليرم للدخول إلى حسابك:',
    expiry: minutes => `الرمز صالح لمرة واحدة ولمدة ${minutes} دقائق.`,
    warning: 'لا تشاركه مع أحد. إذا لم تطلبه، فتجاهل هذه الرسالة.',
  },
  ckb: {
    direction: 'rtl',
    subject: 'کۆدی چوونەژوورەوەت بۆ لێرەم',
    lead: 'بۆ چوونەژوورەوە ئەم کۆدە لە لێرەم بنووسە:',
    expiry: minutes => `تەنیا یەک جار و بۆ ماوەی ${minutes} خولەک کار دەکات.`,
    warning: 'بە کەسی مەدە. ئەگەر تۆ داوات نەکردووە، ئەم نامەیە پشتگوێ بخە.',
  },
};

const RIGHT_TO_LEFT_MARK = '\u200f';

/** The code stays out of the subject, which a locked phone shows. */
export function codeMail(
  language: Language,
  code: string,
  minutes: number,
): Omit<Mail, 'to'> {
  const { direction, subject, lead, expiry, warning } = WORDING[language];
  const note = `${expiry(minutes)} ${warning}`;
  // Plain text has no direction; the mark keeps closing punctuation in place.
  const mark = direction === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  return {
    subject,
    text: `${lead}${mark}\n\n${code}\n\n${note}${mark}\n`,
    // Mail readers drop the attributes of <html>, so a <div> carries them.
    html: `<div lang="${language}" dir="${direction}" style="font:16px/1.7 'Noto Sans','Noto Sans Arabic',Tahoma,sans-serif">
<p>${lead}</p>
<p><strong dir="ltr" style="display:inline-block;padding:8px 20px;border-radius:10px;background:#62c268;color:#000;font-size:30px;letter-spacing:6px">${code}</strong></p>
<p>${note}</p>
</div>`,
  };
}
