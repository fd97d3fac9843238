// Covers `screenBounds` (left, bottom, right, top in clip space), so that rays are cast only where a part can appear.
uniform vec4 screenBounds;

varying vec2 screenPosition;

void main() {
  screenPosition = mix(screenBounds.xy, screenBounds.zw, uv);
  gl_Position = vec4(screenPosition, 0.0, 1.0);
}
