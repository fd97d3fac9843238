// Decoration on the outer surface. Each function takes and returns a color (rgb) with its transparency (a).
uniform sampler2D labelColorMap;
uniform sampler2D labelMetalMap;

const float FILIGREE_LINE_WIDTH = 0.04;
const float FILIGREE_FIELD_HALF_HEIGHT = 0.29;
const float FILIGREE_BLUR = 12.0;
const float PLATE_BLUR = 16.0;
const float PAPER_GLOSS = 0.22;

// Returns the distance, in cells, to a lattice of eight-pointed stars that are joined at their points.
float getStarLatticeDistance(vec2 coordinates) {
  vec2 cell = abs(fract(coordinates) - 0.5);
  float star = min(max(cell.x, cell.y), (cell.x + cell.y) * 0.7071) - 0.34;
  float centerDot = max(length(cell) - 0.06, 0.0);
  float cornerDot = length(cell - 0.5);
  return min(abs(star), min(centerDot, cornerDot));
}

// Returns the distance, in cells, to a double rule at `coordinates.y` = 0 with a row of pointed arches above it.
float getBorderDistance(vec2 coordinates) {
  float rules = min(abs(coordinates.y), abs(coordinates.y - 0.16));
  float fromArchCenter = abs(fract(2.0 * coordinates.x) - 0.5);
  float arch = 0.3 * abs(coordinates.y - 0.85 + 2.7 * fromArchCenter * (0.25 + 0.5 * fromArchCenter));
  return min(rules, arch + 0.012);
}

vec4 applyFiligree(vec4 surface, vec3 point, vec3 direction, vec3 normal) {
  float fieldHalfHeight = reliefPitch * 0.5 * round(2.0 * FILIGREE_FIELD_HALF_HEIGHT * size.y / reliefPitch);
  float x = getPatternX(point) / reliefPitch;
  float y = point.y - 0.5 * size.y;
  float beyondField = (abs(y) - fieldHalfHeight) / reliefPitch;
  float lattice = getStarLatticeDistance(vec2(x + 0.5, (y + fieldHalfHeight) / reliefPitch));
  float border = getBorderDistance(vec2(x, beyondField));
  float lineDistance = beyondField < 0.0 ? min(lattice, -beyondField) : border;
  float coverage = 1.0 - smoothstep(0.75, 1.1, lineDistance / FILIGREE_LINE_WIDTH);
  float profile = 1.15 - 0.5 * lineDistance / FILIGREE_LINE_WIDTH;
  vec3 metal = shadeMetal(metalColor, point, direction, normal, FILIGREE_BLUR);
  vec3 wire = mix(metal, 0.8 * metalColor, 0.4) * profile;
  return mix(surface, vec4(wire, 0.0), coverage * step(0.5, getPatternMask(point)));
}

vec4 applyLabel(vec4 surface, vec3 point, vec3 direction, vec3 normal) {
  vec2 offset = vec2(getLabelX(point), labelBounds.z - point.y) / labelBounds.xy;
  vec2 coordinates = 0.5 + 0.5 * offset;
  bool isOnLabel = max(abs(offset.x), abs(offset.y)) < 1.0 && point.z > 0.0;
  // The color map is premultiplied, so that filtering leaves no dark fringe.
  vec4 texel = textureLod(labelColorMap, coordinates, 0.0);
  vec3 color = pow(texel.rgb / max(texel.a, 0.001), vec3(2.2));
  float metalness = textureLod(labelMetalMap, coordinates, 0.0).r;

  vec3 matte = shadeCoated(color * pow(getDiffuseLight(normal), -0.4), point, direction, normal, SATIN_BLUR, PAPER_GLOSS);
  float sheen = 0.5 + 0.5 * cos(2.6 * (offset.x + 0.35 * offset.y + 0.3));
  vec3 plate = mix(shadeMetal(color, point, direction, normal, PLATE_BLUR), color * (0.5 + 0.55 * sheen), 0.65);
  // Coverage is blended in gamma space, so that light and dark lettering keep the same weight.
  float coverage = isOnLabel ? texel.a : 0.0;
  vec3 blended = mix(sqrt(max(surface.rgb, 0.0)), sqrt(mix(matte, plate, metalness)), coverage);
  return vec4(blended * blended, surface.a * (1.0 - coverage));
}
