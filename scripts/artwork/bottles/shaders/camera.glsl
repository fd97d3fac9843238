// The camera in bottle space: the floor is y = 0 and the label faces +z.
uniform vec3 eyePosition;
uniform mat4 bottleFromClip;

varying vec2 screenPosition;

const float PI = 3.14159265;
const float NO_HIT = 100.0;

vec3 getRayDirection() {
  vec4 target = bottleFromClip * vec4(screenPosition, 0.0, 1.0);
  return normalize(target.xyz / target.w - eyePosition);
}

vec3 encodeSrgb(vec3 linearColor) {
  return pow(clamp(linearColor, 0.0, 1.0), vec3(1.0 / 2.2));
}
