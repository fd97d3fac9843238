/** Label typefaces by descriptor `font`. `tracking` is in em, and `scale` evens out their apparent sizes. */
export const LABEL_FONTS = {
  serif: {
    fontsourceId: 'cormorant-garamond',
    weight: 700,
    tracking: 0.07,
    scale: 1.1,
    isUppercase: true,
  },
  roman: {
    fontsourceId: 'cinzel',
    weight: 600,
    tracking: 0.06,
    scale: 1,
    isUppercase: true,
  },
  sans: {
    fontsourceId: 'jost',
    weight: 500,
    tracking: 0.1,
    scale: 0.95,
    isUppercase: true,
  },
  didone: {
    fontsourceId: 'bodoni-moda',
    weight: 600,
    tracking: 0.05,
    scale: 0.95,
    isUppercase: true,
  },
  script: {
    fontsourceId: 'pinyon-script',
    weight: 400,
    tracking: 0,
    scale: 1.5,
    isUppercase: false,
    strokeWidth: 0.018,
  },
  arabic: {
    fontsourceId: 'amiri',
    weight: 700,
    tracking: 0,
    scale: 1.5,
    isUppercase: false,
    lineHeight: 1.4,
    subsets: ['arabic', 'latin'],
  },
};
