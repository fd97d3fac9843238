// Sphere tracing with a minimum step. Each crossing is refined by linear interpolation, which needs far fewer steps
// than converging on the surface.
const int MAX_STEP_COUNT = 48;
const float MIN_STEP = 0.009;
// One texel of the outline field: central differences at this spacing give continuous normals.
const float NORMAL_SPACING = 0.003;

// Each medium is a pair of signs for (surface, cavity) that makes distances positive inside it; 0 ignores a boundary.
const vec2 MEDIUM_AIR = vec2(1.0, 0.0);
const vec2 MEDIUM_CAVITY = vec2(0.0, -1.0);
#ifdef MATERIAL_CLEAR
const vec2 MEDIUM_GLASS = vec2(-1.0, 1.0);
#else
const vec2 MEDIUM_GLASS = vec2(-1.0, 0.0);
#endif

// Returns the ray length to the boundary of `medium` (x, or NO_HIT) and 1 if that boundary is the cavity's (y).
vec2 marchRay(vec3 origin, vec3 direction, vec2 medium, float maxLength) {
  vec2 ignored = NO_HIT * (1.0 - abs(medium));
  vec2 distances;
  float rayLength = 0.0;
  float stepLength = 0.0;
  float clearance = 0.0;
  float previousClearance;
  int stepCount = 0;
  do {
    rayLength += stepLength;
    previousClearance = clearance;
    distances = getDistances(origin + direction * rayLength) * medium + ignored;
    clearance = min(distances.x, distances.y);
    clearance = stepCount == 0 ? max(clearance, 1e-5) : clearance;
    stepLength = clearance > 0.0 ? max(clearance, MIN_STEP + 0.0004 * float(stepCount)) : stepLength;
    stepCount++;
  } while (clearance > 0.0 && rayLength < maxLength && stepCount < MAX_STEP_COUNT);
  float crossing = rayLength + stepLength * clearance / (previousClearance - clearance);
  return vec2(clearance > 0.0 ? NO_HIT : crossing, step(distances.y, distances.x));
}

// Returns the outward normal of the outer surface, or of the cavity when `isCavity` is 1.
vec3 getNormal(vec3 point, float isCavity) {
  vec2 weights = vec2(1.0 - isCavity, isCavity);
  vec2 offset = vec2(NORMAL_SPACING, 0.0);
  return normalize(vec3(
    dot(weights, getDistances(point + offset.xyy) - getDistances(point - offset.xyy)),
    dot(weights, getDistances(point + offset.yxy) - getDistances(point - offset.yxy)),
    dot(weights, getDistances(point + offset.yyx) - getDistances(point - offset.yyx))
  ) + 1e-9);
}

// Returns the ray lengths at which the ray enters and leaves the part's bounding box.
vec2 intersectBounds(vec3 origin, vec3 direction) {
  vec3 low = (vec3(-size.x, 0.0, -size.z) - BOUNDS_MARGIN - origin) / direction;
  vec3 high = (size + BOUNDS_MARGIN - origin) / direction;
  vec3 entries = min(low, high);
  vec3 exits = max(low, high);
  return vec2(max(max(entries.x, entries.y), entries.z), min(min(exits.x, exits.y), exits.z));
}
