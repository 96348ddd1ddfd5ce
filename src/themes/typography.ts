/** Each weight is its own family: with `fontWeight`, Android drops the font. */
export const FONTS = {
  latin: {
    regular: 'NotoSans-Regular',
    medium: 'NotoSans-Medium',
    bold: 'NotoSans-Bold',
  },
  arabic: {
    regular: 'NotoSansArabic-Regular',
    medium: 'NotoSansArabic-Medium',
    bold: 'NotoSansArabic-Bold',
  },
} as const;

type Script = keyof typeof FONTS;
export type Weight = keyof typeof FONTS.latin;

const VARIANTS = {
  hero: { size: 48, weight: 'bold' },
  display: { size: 28, weight: 'bold' },
  title: { size: 20, weight: 'bold' },
  heading: { size: 15, weight: 'bold' },
  label: { size: 15, weight: 'medium' },
  body: { size: 15, weight: 'regular' },
  small: { size: 13, weight: 'regular' },
  caption: { size: 12, weight: 'regular' },
} as const;

export type Variant = keyof typeof VARIANTS;

/** Sorani's marks above and below the line need the extra room. */
const LEADING: Record<Script, number> = { latin: 1.4, arabic: 1.65 };

export function typeStyle(
  variant: Variant,
  script: Script,
  weight: Weight = VARIANTS[variant].weight,
) {
  const { size } = VARIANTS[variant];
  return {
    fontFamily: FONTS[script][weight],
    fontSize: size,
    lineHeight: Math.round(size * LEADING[script]),
  };
}
