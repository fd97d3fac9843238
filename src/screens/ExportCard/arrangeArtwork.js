// The bottle images are 600 x 750 pixels and the monograms 256; much more would blur them.
const BOTTLE_ASPECT_RATIO = 0.8;
const MAXIMUM_BOTTLE_HEIGHT = 860;
const MAXIMUM_EMBLEM_HEIGHT = 240;

const MAXIMUM_ARCH_HEIGHT = 1160;
const ARCH_ASPECT_RATIOS = {minimum: 0.62, maximum: 1.45};
// As fractions of the arch's height.
const FLOOR_MARGIN = 0.04;
const BOTTLE_HEIGHTS = {alone: 0.9, belowEmblem: 0.62};
// As fractions of the space above the bottles.
const EMBLEM_BOUNDS = {width: 0.64, height: 0.62, centerY: 0.6};
// Raises a smaller bottle, so that it stands behind the central one.
const PERSPECTIVE_LIFT = 0.15;
const EMBLEM_SHAPES = {
  plate: {aspectRatio: 1.5, cornerRadius: 0.06},
  disc: {aspectRatio: 1, cornerRadius: 0.5},
};

// By bottle count, most prominent first. `offset` is from the arch's center, in bottle widths.
const BOTTLE_GROUPS = {
  1: {widthInBottles: 1, slots: [{offset: 0, scale: 1}]},
  2: {
    widthInBottles: 1.7,
    slots: [
      {offset: -0.36, scale: 1},
      {offset: 0.36, scale: 1},
    ],
  },
  3: {
    widthInBottles: 2.05,
    slots: [
      {offset: 0, scale: 1},
      {offset: -0.62, scale: 0.8},
      {offset: 0.62, scale: 0.8},
    ],
  },
};

function arrangeBottles(bottleImages, arch, maximumHeight) {
  const {widthInBottles, slots} = BOTTLE_GROUPS[bottleImages.length];
  const fullWidth = Math.min(
    Math.min(maximumHeight, MAXIMUM_BOTTLE_HEIGHT) * BOTTLE_ASPECT_RATIO,
    arch.width / widthInBottles,
  );

  return slots.map(({offset, scale}, index) => {
    const width = fullWidth * scale;
    const height = width / BOTTLE_ASPECT_RATIO;
    return {
      image: bottleImages[index],
      left: (arch.width - width) / 2 + offset * fullWidth,
      top:
        arch.height * (1 - FLOOR_MARGIN) -
        height -
        (1 - scale) * height * PERSPECTIVE_LIFT,
      width,
      height,
      cornerRadius: 0,
    };
  });
}

/** Positions the emblem between the top of the arch and bottleTop. */
function arrangeEmblem({image, shape}, arch, bottleTop) {
  const {aspectRatio, cornerRadius} = EMBLEM_SHAPES[shape];
  const height = Math.min(
    bottleTop * EMBLEM_BOUNDS.height,
    (arch.width * EMBLEM_BOUNDS.width) / aspectRatio,
    MAXIMUM_EMBLEM_HEIGHT,
  );
  const width = height * aspectRatio;
  return {
    image,
    left: (arch.width - width) / 2,
    top: bottleTop * EMBLEM_BOUNDS.centerY - height / 2,
    width,
    height,
    cornerRadius: height * cornerRadius,
  };
}

/**
 * Returns {arch, frames} in pixels: the largest arch within bounds, and the
 * position of each image in it, from back to front.
 */
export function arrangeArtwork({emblem, bottleImages}, bounds) {
  const arch = {
    width: Math.min(bounds.width, bounds.height * ARCH_ASPECT_RATIOS.maximum),
    height: Math.min(
      bounds.height,
      bounds.width / ARCH_ASPECT_RATIOS.minimum,
      MAXIMUM_ARCH_HEIGHT,
    ),
  };
  const bottleHeight =
    arch.height * (emblem ? BOTTLE_HEIGHTS.belowEmblem : BOTTLE_HEIGHTS.alone);
  const bottles = arrangeBottles(bottleImages, arch, bottleHeight);
  const emblems = emblem ? [arrangeEmblem(emblem, arch, bottles[0].top)] : [];
  return {arch, frames: [...emblems, ...bottles.reverse()]};
}
