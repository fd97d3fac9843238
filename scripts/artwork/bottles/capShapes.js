/**
 * Caps at medium size, in scene units. `path` and `section` work as in `bodyShapes.js`; `depth` is a fraction of
 * `halfWidth`. `ribCount` is the number of grooves around a round cap, or across a flat one.
 */
const ROUND = {section: 'round', depth: 1, cornerRadius: 0.014, relief: 'none'};
const FLAT = {
  ...ROUND,
  section: 'flat',
  edgeRadius: 0.012,
  bevel: 0,
  convexity: 0.3,
};

const RECTANGLE = 'L1 0 L1 1 L0 1';
const ELLIPSE = 'L.35 0 C.72 .06 1 .25 1 .49 C1 .77 .55 1 0 1';

export const CAP_SHAPES = {
  cylinder: {...ROUND, path: RECTANGLE, halfWidth: 0.12, height: 0.19},
  tall: {...ROUND, path: RECTANGLE, halfWidth: 0.098, height: 0.28},
  disc: {...ROUND, path: RECTANGLE, halfWidth: 0.165, height: 0.095},
  block: {...FLAT, path: RECTANGLE, halfWidth: 0.125, height: 0.18, depth: 0.8},
  slab: {
    ...FLAT,
    path: 'L.78 0 L1 .26 L1 .74 L.78 1 L0 1',
    halfWidth: 0.175,
    height: 0.15,
    depth: 0.5,
    cornerRadius: 0.005,
    edgeRadius: 0.004,
    bevel: 0.045,
  },
  sphere: {...ROUND, path: ELLIPSE, halfWidth: 0.122, height: 0.236},
  oval: {...ROUND, path: ELLIPSE, halfWidth: 0.155, height: 0.18},
  dome: {
    ...ROUND,
    path: 'L1 0 L1 .36 C1 .74 .56 1 0 1',
    halfWidth: 0.122,
    height: 0.19,
  },
  flare: {
    ...ROUND,
    path: 'L.68 0 C.62 .35 .78 .68 1.02 .9 C.8 .98 .4 1 0 1',
    halfWidth: 0.13,
    height: 0.21,
    cornerRadius: 0.009,
  },
  fluted: {
    ...ROUND,
    path: RECTANGLE,
    halfWidth: 0.125,
    height: 0.18,
    relief: 'ribbed',
    ribCount: 22,
  },
  gem: {
    ...ROUND,
    section: 'faceted',
    path: 'L.34 0 L1 .56 L.86 .8 L.52 1 L0 1',
    halfWidth: 0.14,
    height: 0.21,
    cornerRadius: 0.004,
  },
  drop: {
    ...ROUND,
    path: 'L.45 0 C.5 .1 1 .18 1 .42 C1 .68 .45 .92 0 1',
    halfWidth: 0.09,
    height: 0.26,
  },
  onion: {
    ...ROUND,
    path: 'L.5 0 C.85 .06 1 .17 1 .29 C1 .52 .26 .6 .12 .76 C.24 .79 .24 .84 .08 .87 L.03 1 L0 1',
    halfWidth: 0.125,
    height: 0.35,
    cornerRadius: 0.004,
    relief: 'swirled',
    ribCount: 18,
  },
  crown: {
    ...ROUND,
    path: 'L.74 0 C.84 .03 .84 .13 .72 .16 C.74 .4 .86 .62 1 .8 L.88 .82 C.76 .66 .66 .52 .6 .42 C.56 .62 .36 .74 .1 .79 C.28 .85 .24 1 0 1',
    halfWidth: 0.15,
    height: 0.24,
    cornerRadius: 0.004,
    relief: 'crown',
  },
  fan: {
    ...FLAT,
    path: 'L.26 0 C.32 .24 .7 .42 1 .58 C.82 .86 .42 1 0 1',
    halfWidth: 0.2,
    height: 0.24,
    depth: 0.26,
    cornerRadius: 0.008,
    relief: 'radial',
    ribCount: 8,
  },
  none: {
    ...ROUND,
    path: 'L1 0 L1 .26 L.72 .3 L.72 1 L0 1',
    halfWidth: 0.056,
    height: 0.095,
    cornerRadius: 0.006,
  },
};

export const CAP_SCALES = {medium: 1, small: 0.78, large: 1.26};

export const COLLAR_PATH = 'L1 0 L1 .36 L.9 .44 L.9 1 L0 1';
export const RINGED_COLLAR_PATH =
  'L.92 0 C1.1 .04 1.1 .29 .9 .33 C1.1 .37 1.1 .62 .9 .66 C1.1 .7 1.1 .96 .9 1 L0 1';
export const FOOT_PATH =
  'L.96 0 C1.03 .06 1.02 .2 .9 .24 C.6 .3 .4 .42 .4 .58 C.55 .62 .55 .72 .46 .76 L.62 1 L0 1';
