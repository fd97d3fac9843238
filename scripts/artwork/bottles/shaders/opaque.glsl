// Materials that need no refraction. All colors are linear.
uniform vec3 baseColor;
uniform vec3 topColor;
uniform vec3 liquidColor;
uniform vec3 metalColor;
uniform float fillHeight;
uniform float metalBlur;

const float COAT_REFLECTANCE = 0.05;
const float SHARP_BLUR = 2.0;
const float SATIN_BLUR = 16.0;
const int FROST_SAMPLE_COUNT = 8;
const float FROST_SOFTNESS = 0.035;

// Interpolates logarithmically, as absorption does; a linear mix would look washed out.
vec3 getBodyColor(vec3 point) {
  float weight = smoothstep(0.15, 0.9, point.y / size.y);
  return exp(mix(log(baseColor + 0.003), log(topColor + 0.003), weight));
}

vec3 shadeMetal(vec3 tint, vec3 point, vec3 direction, vec3 normal, float blur) {
  float radiance = getStudioRadiance(point, reflect(direction, normal), blur);
  // A broad diagonal sheen, which keeps rough flat faces from looking like paint.
  float sheen = 0.5 + 0.5 * cos(2.9 * (point.x / size.x + 0.8 * (0.6 - point.y / size.y) + 0.35));
  radiance += 0.0028 * blur * blur * (0.12 + 1.5 * sheen * sheen) * getDiffuseLight(normal);
  float tone = 1.36 * radiance / (radiance + 0.85);
  vec3 shadowTint = tint * tint / max(max(tint.r, tint.g), max(tint.b, 0.01));
  return mix(shadowTint, tint, min(1.2 * tone, 1.0)) * tone + 0.085 * max(radiance - 0.9, 0.0);
}

vec3 shadeCoated(vec3 color, vec3 point, vec3 direction, vec3 normal, float blur, float gloss) {
  float fresnel = gloss * getFresnel(direction, normal, COAT_REFLECTANCE);
  float falloff = 0.9 + 0.14 * (point.y + partElevation) - 0.22 * point.x;
  vec3 diffuse = color * getDiffuseLight(normal) * falloff;
  return diffuse * (1.0 - fresnel) + fresnel * getStudioRadiance(point, reflect(direction, normal), blur);
}

vec3 getWoodColor(vec3 point) {
  float warp = sin(point.y * 17.0 + point.x * 31.0) + 0.5 * sin(point.y * 41.0 + point.z * 23.0);
  float ring = length(point.xz - vec2(0.21, -0.12)) * 150.0 + warp;
  float grain = 0.5 * sin(ring) + 0.3 * sin(ring * 2.7 + 1.0) + 0.25 * sin(ring * 7.3);
  return baseColor * (1.0 + 0.3 * grain);
}

// Frosted glass blurs the liquid, so its color is the average of soft cavity samples along the ray.
vec3 getFrostedColor(vec3 point, vec3 direction, vec3 normal) {
  vec3 inward = refract(direction, normal, 1.0 / 1.15);
  float density = 0.0;
  for (int index = 1; index <= FROST_SAMPLE_COUNT; index++) {
    vec3 samplePoint = point + inward * 1.5 * size.z * float(index) / float(FROST_SAMPLE_COUNT);
    float liquidDistance = max(getDistances(samplePoint).y, samplePoint.y - fillHeight);
    density += 1.0 - smoothstep(-FROST_SOFTNESS, FROST_SOFTNESS, liquidDistance);
  }
  vec3 color = getBodyColor(point) * pow(liquidColor, vec3(density / float(FROST_SAMPLE_COUNT)));
  // Scattering evens out the lighting, so the rim is darkened to keep the silhouette.
  float rim = mix(0.62, 0.97, smoothstep(0.1, 0.85, -dot(direction, normal)));
  return rim * color * pow(getDiffuseLight(normal), -0.45);
}
