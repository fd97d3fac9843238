import {BODY_SHAPES} from './bodyShapes';
import {
  CAP_SCALES,
  CAP_SHAPES,
  COLLAR_PATH,
  FOOT_PATH,
  RINGED_COLLAR_PATH,
} from './capShapes';
import {createOutline, getHalfWidth, getHeight, splitOutline} from './outline';

const MAX_BODY_HEIGHT = 0.76;
const BODY_AREA = 0.36;
const ATTAR_SCALE = 0.92;
const FOOT_HEIGHT = 0.1;
const COLLAR_RADIUS = 0.078;
const COLLAR_HEIGHT = 0.055;
const SEAM_RADIUS = 0.008;
const FLUSH_BODY_FRACTION = 0.76;
const FLUSH_RING_HEIGHT = 0.014;
// Parts overlap by this much, so that no gap shows between them.
const OVERLAP = 0.008;
const FLOOR_HEIGHTS = {medium: 0.075, thin: 0.035, thick: 0.12};
const RELIEF_PITCHES = {
  none: 1,
  ribbed: 0.055,
  banded: 0.06,
  quilted: 0.11,
  filigree: 0.115,
};
const HEXAGON_CORNER_NORMAL = [0.8, 0.6];

/** Returns the fields that the shader needs to turn `outline` into a solid with the cross-section of `shape`. */
function createSolid(shape, outline, elevation, halfDepth) {
  const halfWidth = getHalfWidth(outline);
  const isRound = shape.section === 'round';
  return {
    section: shape.section,
    relief: 'none',
    outline,
    elevation,
    size: [halfWidth, getHeight(outline), isRound ? halfWidth : halfDepth],
    edgeRadius: Math.min(shape.edgeRadius ?? 0, 0.8 * halfDepth),
    bevel: Math.min(shape.bevel ?? 0, 0.48 * halfWidth),
    convexity: shape.convexity ?? 0,
    cornerPlane: [
      ...HEXAGON_CORNER_NORMAL,
      (1 - HEXAGON_CORNER_NORMAL[0]) * halfWidth,
    ],
  };
}

function createFitting(path, halfWidth, height, elevation) {
  const outline = createOutline({path, halfWidth, height, cornerRadius: 0.005});
  return createSolid({section: 'round'}, outline, elevation, halfWidth);
}

function getBodyRelief({shape, texture}) {
  if (texture === 'filigree') {
    return 'none';
  }
  return shape === 'fan' && texture === 'ribbed' ? 'radial' : texture;
}

function createSeparateCap(bottle, body, shape) {
  const capShape = CAP_SHAPES[bottle.capShape];
  const [bodyHalfWidth, , bodyHalfDepth] = body.size;
  const neckRadius = (shape.neck ?? 0) * bodyHalfWidth;
  const scale = bottle.capShape === 'none' ? 1 : CAP_SCALES[bottle.capSize];
  const nominalHalfWidth = capShape.halfWidth * scale;
  const widthLimit =
    bodyHalfWidth * (shape.neck ? 0.62 : 0.8) * Math.min(scale, 1.2);
  const halfWidth = Math.min(nominalHalfWidth, widthLimit);
  const height =
    capShape.height *
    scale *
    (halfWidth / nominalHalfWidth) ** (capShape.path.includes('C') ? 1 : 0.3);

  const collarRadius = shape.neck
    ? neckRadius + OVERLAP
    : Math.min(
        COLLAR_RADIUS,
        Math.max(0.8 * halfWidth, 0.06),
        0.7 * bodyHalfWidth,
        0.85 * bodyHalfDepth,
      );
  const axisHeight = body.outline.at(-1)[1];
  const shoulderHeight = shape.neck
    ? axisHeight - 0.035
    : Math.min(
        body.outline.findLast(([x]) => x >= collarRadius)[1],
        axisHeight,
      );
  const collarBottom = body.elevation + shoulderHeight - OVERLAP;
  const collarTop =
    body.elevation + Math.max(axisHeight + COLLAR_HEIGHT, body.size[1]);
  const collar = createFitting(
    shape.neck ? RINGED_COLLAR_PATH : COLLAR_PATH,
    collarRadius,
    collarTop - collarBottom,
    collarBottom,
  );

  const outline = createOutline({...capShape, halfWidth, height});
  const reliefLength =
    capShape.section === 'round' ? 2 * Math.PI * halfWidth : 2 * halfWidth;
  const cap = {
    ...createSolid(
      capShape,
      outline,
      collarTop - OVERLAP / 2,
      halfWidth * capShape.depth,
    ),
    cornerPlane: [Math.SQRT1_2, Math.SQRT1_2, 0],
    relief: capShape.relief,
    reliefPitch: reliefLength / (capShape.ribCount ?? 1),
  };
  return {body, collar, cap};
}

/** A flush cap is the top of the body's own solid, separated from it by a thin ring. */
function createFlushCap(whole, shape) {
  const cutHeight = FLUSH_BODY_FRACTION * whole.size[1];
  const halfDepth = whole.size[2];
  const [bodyOutline, capOutline] = splitOutline(
    whole.outline,
    cutHeight,
    SEAM_RADIUS,
  );
  const ringOutline = createOutline({
    path: 'L1 0 L1 1 L0 1',
    halfWidth: getHalfWidth(capOutline, 0, OVERLAP) - OVERLAP,
    height: FLUSH_RING_HEIGHT + 4 * OVERLAP,
    cornerRadius: SEAM_RADIUS,
  });
  const seamHeight = whole.elevation + cutHeight;
  const seamShape = {
    ...shape,
    edgeRadius: Math.min(shape.edgeRadius ?? 0, 0.03),
  };
  return {
    body: createSolid(seamShape, bodyOutline, whole.elevation, halfDepth),
    collar: createSolid(
      {...seamShape, edgeRadius: SEAM_RADIUS},
      ringOutline,
      seamHeight - 2 * OVERLAP,
      halfDepth - OVERLAP,
    ),
    cap: createSolid(
      seamShape,
      capOutline,
      seamHeight + FLUSH_RING_HEIGHT,
      halfDepth,
    ),
  };
}

function getLabelArea(shape, halfWidth, height, isCut) {
  const [center, widthFraction, heightFraction] = shape.label;
  const top = Math.min(
    center + heightFraction,
    isCut ? FLUSH_BODY_FRACTION - 0.08 : 1,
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
  const height =
    Math.min(MAX_BODY_HEIGHT, Math.sqrt(BODY_AREA / aspect)) *
    (shape.hasMetalFoot ? ATTAR_SCALE : 1);
  const halfWidth = (aspect * height) / 2;
  const halfDepth = Math.min(
    Math.max(shape.depth * halfWidth, Math.min(0.1, 0.8 * halfWidth)),
    shape.maxHalfDepth ?? Infinity,
  );
  const isFlush = bottle.capShape === 'flush';
  // A straight body grows to make room for a flush cap; a curved one would be distorted, so it is cut instead.
  const isExtended = isFlush && (!shape.path.includes('C') || aspect < 0.8);
  const outline = createOutline({
    ...shape,
    halfWidth,
    height: isExtended ? height / FLUSH_BODY_FRACTION : height,
  });
  const whole = createSolid(
    shape,
    outline,
    shape.hasMetalFoot ? FOOT_HEIGHT - 2 * OVERLAP : 0,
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
        RELIEF_PITCHES[bottle.texture] * Math.min(1, 0.45 + 2 * halfWidth),
      wallThickness: Math.min(
        bottle.base === 'thick' ? 0.038 : 0.028,
        0.15 * halfWidth,
      ),
      floorHeight,
      fillHeight:
        body.size[1] * (shape.neck && !shape.stemHeight ? 0.68 : 0.82),
    },
    collar,
    cap,
    foot: shape.hasMetalFoot
      ? createFitting(FOOT_PATH, 0.6 * halfWidth, FOOT_HEIGHT, 0)
      : null,
    labelArea: getLabelArea(shape, halfWidth, height, isFlush && !isExtended),
    yawDegrees: shape.yawDegrees,
  };
}
