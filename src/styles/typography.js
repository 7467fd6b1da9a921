const FONT_FAMILIES = {
  en: { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' },
  ar: {
    regular: 'NotoSansArabic-Regular',
    bold: 'NotoSansArabic-Bold',
    black: 'NotoSansArabic-Black',
  },
};

// Arabic letters and their marks need taller lines.
const LINE_HEIGHT_RATIOS = { en: 1.35, ar: 1.6 };

const VARIANTS = {
  amount: { fontSize: 30, weight: 'black' },
  title: { fontSize: 22, weight: 'black' },
  heading: { fontSize: 18, weight: 'bold' },
  subheading: { fontSize: 16, weight: 'bold' },
  body: { fontSize: 15, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular' },
  small: { fontSize: 12, weight: 'regular' },
};

export function getTextStyle(
  language,
  variant = 'body',
  weight = VARIANTS[variant].weight,
) {
  const { fontSize } = VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILIES[language][weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[language]),
  };
}
