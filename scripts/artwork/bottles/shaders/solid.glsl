// The signed distance field of one part: a 2D outline that is revolved (SECTION_ROUND), swept around a polygon
// (SECTION_FACETED) or extruded (SECTION_FLAT), then displaced by a relief. The part stands on y = 0.
uniform sampler2D outlineField;
uniform vec4 outlineTransform; // Scale and offset from part units to texture coordinates.
uniform vec3 size; // Half width, height and half depth.
uniform float edgeRadius;
uniform float bevel;
uniform float convexity;
uniform vec3 cornerPlane; // Normal (x, z) and offset of the diagonal facets.
uniform float reliefPitch;
uniform float wallThickness;
uniform float floorHeight;
uniform vec3 labelBounds; // Half width, half height and center height.
uniform float labelRoundness; // 0 for a rectangle, 1 for an ellipse.

const float BOUNDS_MARGIN = 0.012;
const float FACET_EDGE_RADIUS = 0.008;
const float CAVITY_EDGE_RADIUS = 0.05;
const float FLOOR_CURVATURE = 0.035;
const float RELIEF_DEPTH_PER_PITCH = 0.13;
const float SWIRL_RADIANS = 1.1;
const float CROWN_POINT_COUNT = 8.0;

float smoothMax(float first, float second, float radius) {
  float overlap = max(radius - abs(first - second), 0.0);
  return max(first, second) + overlap * overlap * 0.25 / radius;
}

float intersectRounded(float first, float second, float radius) {
  vec2 corner = vec2(first, second) + radius;
  return min(max(corner.x, corner.y), 0.0) + length(max(corner, 0.0)) - radius;
}

float getOutlineDistance(vec3 point) {
#if defined(SECTION_ROUND)
  float x = length(point.xz);
#elif defined(SECTION_FACETED)
  vec2 folded = abs(point.xz);
  float sides = max(folded.x, folded.y + size.x - size.z);
  float x = smoothMax(sides, dot(folded, cornerPlane.xy) + cornerPlane.z, FACET_EDGE_RADIUS);
#else
  float x = abs(point.x);
#endif
  float clampedX = min(x, size.x + BOUNDS_MARGIN);
  vec2 coordinates = vec2(clampedX, point.y) * outlineTransform.xy + outlineTransform.zw;
  return textureLod(outlineField, coordinates, 0.0).r + x - clampedX;
}

// Returns the horizontal distance along the surface from the center of the label.
float getLabelX(vec3 point) {
#ifdef SECTION_ROUND
  return atan(point.x, point.z) * length(point.xz);
#else
  return point.x;
#endif
}

// Returns a horizontal coordinate that continues around the sides, for patterns.
float getPatternX(vec3 point) {
#ifdef SECTION_ROUND
  return atan(point.x, point.z) * size.x;
#else
  return point.x + sign(point.x) * max(size.z * 0.8 - abs(point.z), 0.0);
#endif
}

// Returns 0 beneath the label and 1 away from it.
float getPatternMask(vec3 point) {
  vec2 offset = abs(vec2(getLabelX(point), point.y - labelBounds.z)) / labelBounds.xy;
  float extent = mix(max(offset.x, offset.y), length(offset), labelRoundness);
  return max(smoothstep(1.0, 1.12, extent), step(point.z, 0.0));
}

// Returns 0 on a crest and 1 in a groove, with one groove per unit of `phase`.
float getGroove(float phase) {
  float offset = 2.0 * fract(phase + 0.5) - 1.0;
  float squared = offset * offset;
  return squared * (1.5 - 0.5 * squared * squared);
}

float applyRelief(float surface, vec3 point) {
#if defined(RELIEF_NONE)
  return surface;
#elif defined(RELIEF_CROWN)
  float notch = abs(2.0 * fract(atan(point.x, point.z) * CROWN_POINT_COUNT / (2.0 * PI) + 0.5) - 1.0);
  float aboveRim = 0.5 * (point.y - size.y * (0.82 - 0.36 * sqrt(notch + 0.02)));
  return smoothMax(surface, min(aboveRim, length(point.xz) - 0.62 * size.x), FACET_EDGE_RADIUS);
#else
  #if defined(RELIEF_RIBBED)
  float groove = getGroove(getPatternX(point) / reliefPitch);
  #elif defined(RELIEF_BANDED)
  float groove = getGroove(point.y / reliefPitch);
  #elif defined(RELIEF_SWIRLED)
  float groove = getGroove((getPatternX(point) + SWIRL_RADIANS * size.x * point.y / size.y) / reliefPitch);
  #elif defined(RELIEF_RADIAL)
  float groove = getGroove(atan(point.x, point.y + 0.1 * size.y) * size.y / reliefPitch);
  #else
  vec2 diagonal = (getPatternX(point) + vec2(0.8, -0.8) * point.y) / reliefPitch;
  vec2 cell = abs(2.0 * fract(diagonal) - 1.0);
  float groove = 0.7 * max(cell.x, cell.y);
  #endif
  #ifdef SECTION_ROUND
  groove *= length(point.xz) / size.x;
  #endif
  return surface + RELIEF_DEPTH_PER_PITCH * reliefPitch * mix(0.2, groove, getPatternMask(point));
#endif
}

// Returns the signed distances to the outer surface (x) and to the cavity (y).
vec2 getDistances(vec3 point) {
  float outline = getOutlineDistance(point);
#ifdef SECTION_FLAT
  vec2 fromCenter = vec2(point.x, 0.6 * (point.y - 0.5 * size.y));
  float face = abs(point.z) - size.z + convexity * dot(fromCenter, fromCenter);
  float steepBevel = 0.83 * (outline + 0.42 * bevel) + 0.56 * face;
  float shallowBevel = 0.42 * (outline + bevel) + 0.91 * face;
  float bevels = max(steepBevel, shallowBevel);
  float surface = smoothMax(intersectRounded(outline, face, edgeRadius), bevels, 0.5 * FACET_EDGE_RADIUS);
  float cavity = smoothMax(outline + wallThickness + 0.18 * bevel, face + wallThickness, CAVITY_EDGE_RADIUS);
  cavity = max(cavity, surface + 0.8 * wallThickness);
#else
  float surface = outline;
  float cavity = outline + wallThickness;
#endif
  float belowFloor = floorHeight + FLOOR_CURVATURE * dot(point.xz, point.xz) / (size.x * size.x) - point.y;
  return vec2(applyRelief(surface, point), smoothMax(cavity, belowFloor, CAVITY_EDGE_RADIUS));
}
