// An analytic photo studio. Azimuth 0 points at the camera, and negative azimuths are on the viewer's left.
uniform mat3 studioFromBottle;
uniform float partElevation;

// Sampling at a finite radius gives flat faces a gradient instead of one uniform reflection.
const float STUDIO_RADIUS = 2.2;
const float STUDIO_CENTER_HEIGHT = 0.45;
const float AMBIENT_RADIANCE = 0.025;
const float OVERHEAD_RADIANCE = 2.4;
const float FLOOR_RADIANCE = 0.36;
// A white backdrop in grazing reflections would erase the silhouette on a white page.
const float REFLECTED_BACKDROP_RADIANCE = 0.3;

// Azimuth and half width in degrees, then radiance.
const vec3 LEFT_SOFTBOX = vec3(-62.0, 13.0, 4.6);
const vec3 RIGHT_STRIP = vec3(81.0, 7.0, 3.6);
const vec3 FILL_LIGHT = vec3(35.0, 17.0, 0.8);
const vec3 DIAGONAL_STRIP = vec3(-36.0, 7.0, 1.4);
const vec3 RIM_LIGHT = vec3(126.0, 8.0, 2.0);
const float DIAGONAL_SLOPE_DEGREES = 22.0;

vec3 getStudioDirection(vec3 point, vec3 direction) {
  vec3 fromCenter = point + vec3(0.0, partElevation - STUDIO_CENTER_HEIGHT, 0.0);
  return studioFromBottle * normalize(fromCenter + STUDIO_RADIUS * direction);
}

float getStripRadiance(vec3 light, float azimuth, float blur) {
  float coverage = 1.0 - smoothstep(light.y - blur, light.y + blur, abs(azimuth - light.x));
  return light.z * coverage;
}

// `blur` is the width of the lights' edges in degrees; it stands for surface roughness.
float getStudioRadiance(vec3 point, vec3 direction, float blur) {
  vec3 toStudio = getStudioDirection(point, direction);
  float azimuth = degrees(atan(toStudio.x, toStudio.z));
  float height = toStudio.y;
  float strips = getStripRadiance(LEFT_SOFTBOX, azimuth, blur + 1.5)
    + getStripRadiance(RIGHT_STRIP, azimuth, blur)
    + getStripRadiance(FILL_LIGHT, azimuth, blur + 10.0)
    + getStripRadiance(DIAGONAL_STRIP, azimuth - DIAGONAL_SLOPE_DEGREES * height, blur) * (0.75 + height)
    + getStripRadiance(RIM_LIGHT, abs(azimuth), blur);
  float stripExtent = smoothstep(-0.62, -0.3, height) * (1.0 - smoothstep(0.55, 0.74, height));
  return AMBIENT_RADIANCE
    + strips * stripExtent
    + OVERHEAD_RADIANCE * smoothstep(0.76, 0.92, height)
    + FLOOR_RADIANCE * (1.0 - smoothstep(-0.6, -0.2, height))
    + REFLECTED_BACKDROP_RADIANCE * smoothstep(135.0, 155.0, abs(azimuth));
}

// Returns how much of the page behind the bottle a ray sees after it leaves the glass.
float getBackdropCoverage(vec3 point, vec3 direction) {
  vec3 toStudio = getStudioDirection(point, direction);
  float wall = smoothstep(0.35, 0.95, -toStudio.z);
  float table = 0.5 * smoothstep(0.3, 0.7, -toStudio.y);
  return max(wall, table);
}

float getDiffuseLight(vec3 normal) {
  vec3 studioNormal = studioFromBottle * normal;
  float key = max(dot(studioNormal, normalize(vec3(-0.55, 0.4, 0.73))), 0.0);
  float fill = max(dot(studioNormal, normalize(vec3(0.8, 0.1, 0.6))), 0.0);
  return 0.3 + 0.7 * key + 0.17 * fill;
}

float getFresnel(vec3 direction, vec3 normal, float normalReflectance) {
  float grazing = 1.0 - abs(dot(direction, normal));
  float squared = grazing * grazing;
  return mix(normalReflectance, 1.0, squared * squared * grazing);
}
