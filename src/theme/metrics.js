export const spacing = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radii = {control: 8, card: 12, hero: 16, round: 999};

export const SCREEN_MARGIN = spacing.lg;
export const TOUCH_TARGET = 44;
export const ANIMATION_DURATION = 240;
