// The floor: a tight contact shadow around the footprint and a soft ellipse that ends inside the frame.
uniform vec3 footprint; // Half width, half depth and corner radius.
uniform vec2 ellipseRadii;
uniform vec3 shadowColor;

const float CONTACT_OPACITY = 0.62;
const float CONTACT_FALLOFF = 55.0;
const float ELLIPSE_OPACITY = 0.46;
const vec2 ELLIPSE_CENTER = vec2(0.025, 0.0);

void main() {
  vec3 direction = getRayDirection();
  vec2 point = (eyePosition - direction * eyePosition.y / direction.y).xz;

  vec2 corner = abs(point) - footprint.xy + footprint.z;
  float footprintDistance = max(length(max(corner, 0.0)) - footprint.z, 0.0);
  float contact = CONTACT_OPACITY * exp(-CONTACT_FALLOFF * footprintDistance);

  float ellipse = 1.0 - smoothstep(0.2, 1.0, length((point - ELLIPSE_CENTER) / ellipseRadii));
  float opacity = 1.0 - (1.0 - contact) * (1.0 - ELLIPSE_OPACITY * ellipse);

  vec2 frameFade = 1.0 - smoothstep(vec2(0.84, 0.93), vec2(0.99), abs(screenPosition));
  gl_FragColor = vec4(encodeSrgb(shadowColor), opacity * frameFade.x * frameFade.y);
  gl_FragDepth = 1.0;
}
