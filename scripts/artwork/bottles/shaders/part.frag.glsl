// Ray-traces one part of a bottle. The depth buffer resolves occlusion between parts.
const float MAX_DEPTH = 10.0;

vec4 shadeSurface(vec3 point, vec3 direction, vec3 normal) {
#if defined(MATERIAL_CLEAR) || defined(MATERIAL_CRYSTAL)
  return shadeGlass(point, direction, normal);
#elif defined(MATERIAL_FROSTED)
  return vec4(shadeCoated(getFrostedColor(point, direction, normal), point, direction, normal, SATIN_BLUR, 0.7), 0.0);
#elif defined(MATERIAL_LACQUER)
  return vec4(shadeCoated(getBodyColor(point), point, direction, normal, SHARP_BLUR, 1.0), 0.0);
#elif defined(MATERIAL_WOOD)
  return vec4(shadeCoated(getWoodColor(point), point, direction, normal, SATIN_BLUR, 0.45), 0.0);
#else
  return vec4(shadeMetal(getBodyColor(point), point, direction, normal, metalBlur), 0.0);
#endif
}

void main() {
  vec3 origin = eyePosition - vec3(0.0, partElevation, 0.0);
  vec3 direction = getRayDirection();
  vec2 bounds = intersectBounds(origin, direction);
  float hitLength = marchRay(origin + direction * bounds.x, direction, MEDIUM_AIR, bounds.y - bounds.x).x;
  if (hitLength >= NO_HIT) {
    discard;
  }
  float rayLength = bounds.x + hitLength;
  vec3 point = origin + direction * rayLength;
  vec3 normal = getNormal(point, 0.0);

  vec4 surface = shadeSurface(point, direction, normal);
#ifdef HAS_FILIGREE
  surface = applyFiligree(surface, point, direction, normal);
#endif
#ifdef HAS_LABEL
  surface = applyLabel(surface, point, direction, normal);
#endif

  // Removing the page's share leaves a color that reproduces the render exactly over white and stays lit over black.
  float opacity = 1.0 - surface.a;
  gl_FragColor = vec4((encodeSrgb(surface.rgb) - surface.a) / opacity, opacity);
  gl_FragDepth = rayLength / MAX_DEPTH;
}
