import {createOutline, getHalfWidth, getHeight} from './outline';

/** Parts overlap by this much, so that no gap shows between them. */
export const OVERLAP = 0.008;

const FITTING_CORNER_RADIUS = 0.005;
const MAX_EDGE_RADIUS_PER_HALF_DEPTH = 0.8;
const MAX_BEVEL_PER_HALF_WIDTH = 0.48;
const HEXAGON_CORNER_NORMAL = [0.8, 0.6];

/** Returns the fields that the shader needs to turn `outline` into a solid with the cross-section of `shape`. */
export function createSolid(shape, outline, elevation, halfDepth) {
  const halfWidth = getHalfWidth(outline);
  const isRound = shape.section === 'round';
  return {
    section: shape.section,
    relief: 'none',
    outline,
    elevation,
    size: [halfWidth, getHeight(outline), isRound ? halfWidth : halfDepth],
    edgeRadius: Math.min(
      shape.edgeRadius ?? 0,
      MAX_EDGE_RADIUS_PER_HALF_DEPTH * halfDepth,
    ),
    bevel: Math.min(shape.bevel ?? 0, MAX_BEVEL_PER_HALF_WIDTH * halfWidth),
    convexity: shape.convexity ?? 0,
    cornerPlane: [
      ...HEXAGON_CORNER_NORMAL,
      (1 - HEXAGON_CORNER_NORMAL[0]) * halfWidth,
    ],
  };
}

/** Returns a small revolved solid, such as a collar or a foot. */
export function createFitting(path, halfWidth, height, elevation) {
  const outline = createOutline({
    path,
    halfWidth,
    height,
    cornerRadius: FITTING_CORNER_RADIUS,
  });
  return createSolid({section: 'round'}, outline, elevation, halfWidth);
}

export function isCurved(shape) {
  return shape.path.includes('C');
}
