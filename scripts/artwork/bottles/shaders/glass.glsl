// Refraction through a hollow body (MATERIAL_CLEAR) or a solid stopper (MATERIAL_CRYSTAL).
uniform vec3 stem; // Radius, bottom and top of the metal cylinder inside the glass: a pump or a sprayer.
uniform float dipTubeOpacity;
uniform float liquidTransparency;

const int MAX_BOUNCE_COUNT = 9;
const float GLASS_INDEX = 1.5;
const float LIQUID_INDEX = 1.36;
// Higher than air, which keeps the shoulders from turning into a mirror.
const float HEADSPACE_INDEX = 1.12;
const float GLASS_REFLECTANCE = 0.055;
const float INTERNAL_REFLECTION_RETENTION = 0.84;
const float SURFACE_OFFSET = 0.0012;
const float MAX_INTERIOR_LENGTH = 1.2;
const float TRAPPED_RAY_RADIANCE = 0.4;
const float EMPTY_GLASS_TRANSPARENCY = 0.97;
const float MIN_UNTINTED_CHANNEL = 0.3;
const float FACET_LIGHT = 0.14;
const float MENISCUS_HEIGHT = 0.005;
const float DIP_TUBE_RADIUS = 0.0055;

struct GlassPath {
  vec3 point;
  vec3 direction;
  float throughput;
  float highlights;
  float glassLength;
  float liquidLength;
  bool hasExited;
  bool hasHitStem;
};

float intersectStem(vec3 origin, vec3 direction) {
  float squaredSpeed = dot(direction.xz, direction.xz);
  float closest = -dot(origin.xz, direction.xz) / squaredSpeed;
  vec2 offset = origin.xz + direction.xz * closest;
  float squaredChord = (stem.x * stem.x - dot(offset, offset)) / squaredSpeed;
  float rayLength = closest - sqrt(max(squaredChord, 0.0));
  float height = origin.y + direction.y * rayLength;
  return squaredChord > 0.0 && rayLength > 0.0 && height > stem.y && height < stem.z ? rayLength : NO_HIT;
}

// Returns the share of light that passes the dip tube, which curves to the right in the plane z = 0.
float getDipTubeTransmission(vec3 origin, vec3 direction, float rayLength) {
  float planeLength = -origin.z / direction.z;
  vec3 point = origin + direction * planeLength;
  float descent = 1.0 - point.y / size.y;
  float offset = abs(point.x - 0.3 * size.x * descent * descent * descent) / DIP_TUBE_RADIUS;
  float coverage = (1.0 - smoothstep(0.8, 1.2, offset)) * (0.4 + 0.6 * min(offset, 1.0));
  return planeLength > 0.0 && planeLength < rayLength ? 1.0 - dipTubeOpacity * coverage : 1.0;
}

float getCavityIndex(float height) {
  return height < fillHeight ? LIQUID_INDEX : HEADSPACE_INDEX;
}

GlassPath traceGlass(vec3 entryPoint, vec3 direction, vec3 entryNormal) {
  vec3 inward = refract(direction, entryNormal, 1.0 / GLASS_INDEX);
  GlassPath path = GlassPath(entryPoint - entryNormal * SURFACE_OFFSET, inward, 1.0, 0.0, 0.0, 0.0, false, false);
  bool isInCavity = false;
  int bounceCount = 0;
  do {
    vec2 hit = marchRay(path.point, path.direction, isInCavity ? MEDIUM_CAVITY : MEDIUM_GLASS, MAX_INTERIOR_LENGTH);
    float rayLength = min(hit.x, MAX_INTERIOR_LENGTH);
    float fillLength = (fillHeight - path.point.y) / path.direction.y;
    bool isFillHit = isInCavity && fillLength > 0.0 && fillLength < rayLength;
    rayLength = isFillHit ? fillLength : rayLength;
    float stemLength = intersectStem(path.point, path.direction);
    path.hasHitStem = stemLength < rayLength;
    rayLength = min(rayLength, stemLength);

    float currentIndex = isInCavity ? getCavityIndex(path.point.y) : GLASS_INDEX;
    path.glassLength += isInCavity ? 0.0 : rayLength;
    path.liquidLength += currentIndex == LIQUID_INDEX ? rayLength : 0.0;
    path.throughput *= isInCavity ? getDipTubeTransmission(path.point, path.direction, rayLength) : 1.0;
    path.point += path.direction * rayLength;

    vec3 normal = isFillHit ? vec3(0.0, 1.0, 0.0) : getNormal(path.point, hit.y);
    normal = faceforward(normal, path.direction, normal);
    vec3 beyond = path.point - normal * SURFACE_OFFSET;
    bool isCavityWall = !isFillHit && hit.y > 0.5;
    bool isEnteringCavity = isFillHit || (isCavityWall && !isInCavity);
    float nextIndex = isEnteringCavity ? getCavityIndex(beyond.y) : (isCavityWall ? GLASS_INDEX : 1.0);
    bool isMeniscus = isCavityWall && abs(path.point.y - fillHeight) < MENISCUS_HEIGHT;

    vec3 reflected = reflect(path.direction, normal);
    vec3 refracted = refract(path.direction, normal, currentIndex / nextIndex);
    bool isReflected = dot(refracted, refracted) < 0.5;
    float contrast = (currentIndex - nextIndex) / (currentIndex + nextIndex);
    float fresnel = getFresnel(currentIndex > nextIndex ? refracted : path.direction, normal, contrast * contrast);
    fresnel = isReflected ? 1.0 - INTERNAL_REFLECTION_RETENTION : 0.6 * fresnel;
    float glint = isReflected ? 0.3 * fresnel : fresnel;
    path.highlights += path.throughput * glint * getStudioRadiance(path.point, reflected, SHARP_BLUR);
    path.throughput *= (1.0 - fresnel) * (isMeniscus ? 0.6 : 1.0);

    path.point = isReflected ? path.point + normal * SURFACE_OFFSET : beyond;
    path.direction = isReflected ? reflected : refracted;
    path.hasExited = !isReflected && nextIndex == 1.0;
    isInCavity = isReflected ? isInCavity : isEnteringCavity;
    bounceCount++;
  } while (!path.hasExited && !path.hasHitStem && bounceCount < MAX_BOUNCE_COUNT);
  return path;
}

// Absorption is weakest at the lower center and strongest at the edges, so that the liquid glows.
vec3 getTransmittance(GlassPath path, vec3 entryPoint) {
  vec2 fromGlow = vec2(entryPoint.x / size.x, (entryPoint.y - mix(floorHeight, fillHeight, 0.3)) / (0.62 * size.y));
  float edgeWeight = smoothstep(0.0, 1.25, length(fromGlow));
  float depth = 2.0 * size.z;
  float liquidExponent = pow(min(path.liquidLength / depth, 1.6), 0.6) * mix(0.68, 1.75, edgeWeight);
  float glassExponent = mix(0.66, 0.95, edgeWeight) + 0.28 * min(path.glassLength / depth, 2.0);
  return pow(liquidColor, vec3(liquidExponent)) * pow(getBodyColor(entryPoint), vec3(glassExponent));
}

float getDeflection(GlassPath path, vec3 viewDirection) {
  return smoothstep(0.12, 0.4, distance(path.direction, viewDirection));
}

// Returns 0 to 1 in diagonal stripes, so that neighboring facets differ in brightness.
float getBackdropStripe(vec3 direction) {
  return 0.5 + 0.5 * sin(9.0 * direction.x + 6.0 * direction.y + 1.0);
}

// Empty glass is slightly darker than the page, which keeps it visible on white.
// Deflected rays see a striped backdrop, which sets facets and bevels apart.
float getBackdropRadiance(GlassPath path, vec3 viewDirection, vec3 entryNormal) {
  float deflection = getDeflection(path, viewDirection);
  float obliqueness = 1.0 - smoothstep(0.2, 0.8, -dot(viewDirection, entryNormal));
  float emptyRadiance = (0.92 - 0.08 * smoothstep(0.0, 0.5, path.glassLength))
    * (1.0 + deflection * mix(-0.66, 0.12, getBackdropStripe(path.direction)))
    * (1.0 - 0.36 * obliqueness);
  return mix(emptyRadiance, 1.0, smoothstep(0.0, 0.1, path.liquidLength));
}

// Returns the color over a white page (rgb) and the share of the page that shows through (a).
vec4 shadeGlass(vec3 point, vec3 direction, vec3 normal) {
  GlassPath path = traceGlass(point, direction, normal);
  float fresnel = getFresnel(direction, normal, GLASS_REFLECTANCE);
  vec3 transmittance = getTransmittance(path, point) * (1.0 - fresnel) / (1.0 - GLASS_REFLECTANCE);

  float backdrop = path.hasExited && !path.hasHitStem ? getBackdropCoverage(path.point, path.direction) : 0.0;
  float exitRadiance = getStudioRadiance(path.point, path.direction, 3.0 * SHARP_BLUR);
  float sideRadiance = path.hasExited ? 0.06 + 1.15 * exitRadiance / (exitRadiance + 1.5) : TRAPPED_RAY_RADIANCE;
  vec3 stemNormal = normalize(vec3(path.point.x, 1e-4, path.point.z));
  vec3 stemColor = shadeMetal(metalColor, path.point, direction, stemNormal, 2.0 * SHARP_BLUR);
  vec3 behind = path.hasHitStem ? stemColor : vec3(sideRadiance * (1.0 - backdrop));

  float reflection = fresnel * getStudioRadiance(point, reflect(direction, normal), SHARP_BLUR);
  vec3 overBlack = reflection + transmittance * (path.highlights + path.throughput * behind);
  vec3 overWhite = overBlack + getBackdropRadiance(path, direction, normal) * transmittance * path.throughput * backdrop;

  // Bright facets also catch light over black.
  float facetLight = FACET_LIGHT * getBackdropStripe(path.direction) * getDeflection(path, direction);
  vec3 difference = encodeSrgb(overWhite) - encodeSrgb(0.35 * overBlack + facetLight);
  float edgeOpacity = 0.85 * smoothstep(0.5, 1.0, 1.0 - abs(dot(direction, normal)));
  float pageShare = min(min(difference.r, difference.g), difference.b) * smoothstep(0.0, 0.5, backdrop);
  float transparency = EMPTY_GLASS_TRANSPARENCY * pageShare * (1.0 - edgeOpacity);
  // Alpha is quantized later, so a gradient across the liquid would show as bands.
  float maxTransparency = mix(1.0, liquidTransparency, smoothstep(0.0, 0.05, path.liquidLength));
  bool isTinted = min(min(baseColor.r, baseColor.g), baseColor.b) < MIN_UNTINTED_CHANNEL;
  return vec4(overWhite, isTinted ? 0.0 : min(transparency, maxTransparency));
}
