import {
  CAP_SCALES,
  CAP_SHAPES,
  COLLAR_PATH,
  RINGED_COLLAR_PATH,
} from './capShapes';
import {createOutline, getHalfWidth, splitOutline} from './outline';
import {createFitting, createSolid, isCurved, OVERLAP} from './solid';

/** The share of the silhouette's height that remains body under a flush cap. */
export const FLUSH_BODY_FRACTION = 0.76;

const FLUSH_RING_HEIGHT = 0.014;
const MAX_FLUSH_EDGE_RADIUS = 0.03;
const SEAM_RADIUS = 0.008;
const COLLAR = {
  height: 0.055,
  minRadius: 0.06,
  maxRadius: 0.078,
  neckInset: 0.035,
};
// The collar's largest radius, as fractions of the parts that it joins.
const COLLAR_LIMITS = {capWidth: 0.8, bodyWidth: 0.7, bodyDepth: 0.85};
// A medium cap's largest width, as a fraction of the body's; `maxScale` bounds it for a large cap.
const CAP_LIMITS = {onNeck: 0.62, onShoulders: 0.8, maxScale: 1.2};
// A straight cap that is narrowed keeps most of its height; a curved one keeps its proportions.
const STRAIGHT_CAP_HEIGHT_EXPONENT = 0.3;
const OCTAGON_CORNER_PLANE = [Math.SQRT1_2, Math.SQRT1_2, 0];

function getCapSize(bottle, body, shape) {
  const capShape = CAP_SHAPES[bottle.capShape];
  const scale = bottle.capShape === 'none' ? 1 : CAP_SCALES[bottle.capSize];
  const nominalHalfWidth = capShape.halfWidth * scale;
  const widthFraction = shape.neck ? CAP_LIMITS.onNeck : CAP_LIMITS.onShoulders;
  const halfWidth = Math.min(
    nominalHalfWidth,
    body.size[0] * widthFraction * Math.min(scale, CAP_LIMITS.maxScale),
  );
  const exponent = isCurved(capShape) ? 1 : STRAIGHT_CAP_HEIGHT_EXPONENT;
  return {
    halfWidth,
    height:
      capShape.height * scale * (halfWidth / nominalHalfWidth) ** exponent,
  };
}

/** Returns the collar's path, its radius and the height on the body at which it starts. */
function getCollarSeat(body, shape, capHalfWidth) {
  const [halfWidth, , halfDepth] = body.size;
  const axisHeight = body.outline.at(-1)[1];
  if (shape.neck) {
    return {
      path: RINGED_COLLAR_PATH,
      radius: shape.neck * halfWidth + OVERLAP,
      height: axisHeight - COLLAR.neckInset,
    };
  }
  const radius = Math.min(
    COLLAR.maxRadius,
    Math.max(COLLAR_LIMITS.capWidth * capHalfWidth, COLLAR.minRadius),
    COLLAR_LIMITS.bodyWidth * halfWidth,
    COLLAR_LIMITS.bodyDepth * halfDepth,
  );
  const [, shoulderHeight] = body.outline.findLast(([x]) => x >= radius);
  return {
    path: COLLAR_PATH,
    radius,
    height: Math.min(shoulderHeight, axisHeight),
  };
}

/** Returns `body` with a collar and a cap that stand on it. */
export function createSeparateCap(bottle, body, shape) {
  const capShape = CAP_SHAPES[bottle.capShape];
  const {halfWidth, height} = getCapSize(bottle, body, shape);

  const seat = getCollarSeat(body, shape, halfWidth);
  const collarBottom = body.elevation + seat.height - OVERLAP;
  const collarTop =
    body.elevation +
    Math.max(body.outline.at(-1)[1] + COLLAR.height, body.size[1]);
  const collar = createFitting(
    seat.path,
    seat.radius,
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
    cornerPlane: OCTAGON_CORNER_PLANE,
    relief: capShape.relief,
    reliefPitch: reliefLength / (capShape.ribCount ?? 1),
  };
  return {body, collar, cap};
}

/** A flush cap is the top of the body's own solid, separated from it by a thin ring. */
export function createFlushCap(whole, shape) {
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
    edgeRadius: Math.min(shape.edgeRadius ?? 0, MAX_FLUSH_EDGE_RADIUS),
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
