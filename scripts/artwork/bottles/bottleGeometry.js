import {BODY_SHAPES} from './bodyShapes';
import {
  createFlushCap,
  createSeparateCap,
  FLUSH_BODY_FRACTION,
} from './capGeometry';
import {FOOT_PATH} from './capShapes';
import {createOutline} from './outline';
import {createFitting, createSolid, isCurved, OVERLAP} from './solid';

const MAX_BODY_HEIGHT = 0.76;
const BODY_AREA = 0.36;
// A narrow body keeps this half depth, up to a fraction of its half width.
const MIN_HALF_DEPTH = {length: 0.1, widthFraction: 0.8};
const METAL_FOOT = {height: 0.1, widthFraction: 0.6, bodyScale: 0.92};
const MAX_EXTENDED_CURVE_ASPECT = 0.8;
const LABEL_SEAM_CLEARANCE = 0.08;
const FLOOR_HEIGHTS = {medium: 0.075, thin: 0.035, thick: 0.12};
const WALL_THICKNESSES = {medium: 0.028, thin: 0.028, thick: 0.038};
const MAX_WALL_PER_HALF_WIDTH = 0.15;
const FILL_FRACTIONS = {longNeck: 0.68, shoulders: 0.82};
const RELIEF_PITCHES = {
  none: 1,
  ribbed: 0.055,
  banded: 0.06,
  quilted: 0.11,
  filigree: 0.115,
};
// Patterns shrink on narrow bodies, from full size down to this scale.
const MIN_PATTERN_SCALE = 0.45;

function getBodySize(shape, aspect) {
  const scale = shape.hasMetalFoot ? METAL_FOOT.bodyScale : 1;
  const height =
    Math.min(MAX_BODY_HEIGHT, Math.sqrt(BODY_AREA / aspect)) * scale;
  const halfWidth = (aspect * height) / 2;
  const minHalfDepth = Math.min(
    MIN_HALF_DEPTH.length,
    MIN_HALF_DEPTH.widthFraction * halfWidth,
  );
  const halfDepth = Math.min(
    Math.max(shape.depth * halfWidth, minHalfDepth),
    shape.maxHalfDepth ?? Infinity,
  );
  return {halfWidth, height, halfDepth};
}

function getBodyRelief({shape, texture}) {
  if (texture === 'filigree') {
    return 'none';
  }
  return shape === 'fan' && texture === 'ribbed' ? 'radial' : texture;
}

function getLabelArea(shape, halfWidth, height, isCut) {
  const [center, widthFraction, heightFraction] = shape.label;
  const top = Math.min(
    center + heightFraction,
    isCut ? FLUSH_BODY_FRACTION - LABEL_SEAM_CLEARANCE : 1,
  );
  return {
    centerY: (top - heightFraction) * height,
    halfWidth: widthFraction * halfWidth,
    halfHeight: heightFraction * height,
  };
}

/** Returns the solids of `bottle` (`body`, `collar`, `cap` and an optional `foot`), its label area and its yaw. */
export function createBottleGeometry(bottle) {
  const shape = BODY_SHAPES[bottle.shape];
  const aspect = bottle.aspect ?? shape.aspect;
  const {halfWidth, height, halfDepth} = getBodySize(shape, aspect);
  const isFlush = bottle.capShape === 'flush';
  // A straight body grows to make room for a flush cap; a curved one would be distorted, so it is cut instead.
  const isExtended =
    isFlush && (!isCurved(shape) || aspect < MAX_EXTENDED_CURVE_ASPECT);
  const outline = createOutline({
    ...shape,
    halfWidth,
    height: isExtended ? height / FLUSH_BODY_FRACTION : height,
  });
  const whole = createSolid(
    shape,
    outline,
    shape.hasMetalFoot ? METAL_FOOT.height - 2 * OVERLAP : 0,
    halfDepth,
  );
  const {body, collar, cap} = isFlush
    ? createFlushCap(whole, shape)
    : createSeparateCap(bottle, whole, shape);

  const floorHeight =
    (shape.stemHeight ?? 0) * height + FLOOR_HEIGHTS[bottle.base];
  return {
    body: {
      ...body,
      relief: getBodyRelief(bottle),
      reliefPitch:
        RELIEF_PITCHES[bottle.texture] *
        Math.min(1, MIN_PATTERN_SCALE + 2 * halfWidth),
      wallThickness: Math.min(
        WALL_THICKNESSES[bottle.base],
        MAX_WALL_PER_HALF_WIDTH * halfWidth,
      ),
      floorHeight,
      fillHeight:
        body.size[1] *
        (shape.neck && !shape.stemHeight
          ? FILL_FRACTIONS.longNeck
          : FILL_FRACTIONS.shoulders),
    },
    collar,
    cap,
    foot: shape.hasMetalFoot
      ? createFitting(
          FOOT_PATH,
          METAL_FOOT.widthFraction * halfWidth,
          METAL_FOOT.height,
          0,
        )
      : null,
    labelArea: getLabelArea(shape, halfWidth, height, isFlush && !isExtended),
    yawDegrees: shape.yawDegrees,
  };
}
