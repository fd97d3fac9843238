import {
  Mesh,
  NoBlending,
  PlaneGeometry,
  ShaderMaterial,
  WebGLRenderer,
} from 'three';

import cameraShader from '../shaders/camera.glsl';
import decalsShader from '../shaders/decals.glsl';
import glassShader from '../shaders/glass.glsl';
import marchShader from '../shaders/march.glsl';
import opaqueShader from '../shaders/opaque.glsl';
import partMainShader from '../shaders/part.frag.glsl';
import vertexShader from '../shaders/quad.vert.glsl';
import shadowMainShader from '../shaders/shadow.frag.glsl';
import solidShader from '../shaders/solid.glsl';
import studioShader from '../shaders/studio.glsl';
import {createCamera, getScreenBounds} from './camera';
import {createLabelTextures} from './labelTextures';
import {createOutlineField} from './outlineField';
import {readPixels} from './readPixels';

const PART_SHADER = [
  cameraShader,
  solidShader,
  marchShader,
  studioShader,
  opaqueShader,
  glassShader,
  decalsShader,
  partMainShader,
].join('\n');
const SHADOW_SHADER = [cameraShader, shadowMainShader].join('\n');
const SUPERSAMPLING_FACTOR = 2;
const SHADOW_SCREEN_BOUNDS = [-1, -1, 1, -0.5];
const NO_LABEL_BOUNDS = [0.001, 0.001, -1];
// The fields of a part that are passed to the uniform of the same name, with the value used when a part omits one.
const PART_UNIFORM_DEFAULTS = {
  size: [1, 1, 1],
  edgeRadius: 0,
  bevel: 0,
  convexity: 0,
  cornerPlane: [0, 0, 0],
  reliefPitch: 1,
  wallThickness: 0,
  floorHeight: 0,
  fillHeight: 0,
  baseColor: [1, 1, 1],
  topColor: [1, 1, 1],
  liquidColor: [1, 1, 1],
  metalColor: [1, 1, 1],
  metalBlur: 0,
  stem: [0, 0, 0],
  dipTubeOpacity: 0,
  liquidTransparency: 0,
};

const renderer = new WebGLRenderer({alpha: true, premultipliedAlpha: false});
renderer.autoClear = false;
renderer.setClearColor('black', 0);
renderer.debug.onShaderError = (gl, program, vertex, fragment) => {
  throw new Error(
    `Shader compilation failed: ${gl.getShaderInfoLog(fragment)}`,
  );
};
const quad = new Mesh(new PlaneGeometry());
quad.frustumCulled = false;
// Compiling a program takes longer than rendering a bottle, so materials are kept for the whole run.
const materialsByFlags = new Map();

function drawQuad({fragmentShader, flags, uniforms, camera}) {
  const key = flags.join();
  if (!materialsByFlags.has(key)) {
    const defines = Object.fromEntries(
      flags.map(flag => [flag.toUpperCase(), true]),
    );
    materialsByFlags.set(
      key,
      new ShaderMaterial({
        vertexShader,
        fragmentShader,
        defines,
        blending: NoBlending,
      }),
    );
  }
  quad.material = materialsByFlags.get(key);
  for (const [name, value] of Object.entries(uniforms)) {
    quad.material.uniforms[name] = {value};
  }
  quad.material.uniformsNeedUpdate = true;
  renderer.render(quad, camera);
}

function drawPart(part, {camera, cameraUniforms}) {
  const {label} = part;
  const uniforms = {
    ...cameraUniforms,
    ...Object.fromEntries(
      Object.entries(PART_UNIFORM_DEFAULTS).map(([name, defaultValue]) => [
        name,
        part[name] ?? defaultValue,
      ]),
    ),
    ...createOutlineField(part),
    ...(label && createLabelTextures(label)),
    screenBounds: getScreenBounds(part, camera),
    partElevation: part.elevation,
    labelBounds: label
      ? [label.halfWidth, label.halfHeight, label.centerY]
      : NO_LABEL_BOUNDS,
    labelRoundness: label?.isElliptical ? 1 : 0,
  };
  const flags = [
    `section_${part.section}`,
    `material_${part.material}`,
    `relief_${part.relief}`,
    label && 'has_label',
    part.hasFiligree && 'has_filigree',
  ].filter(Boolean);
  drawQuad({fragmentShader: PART_SHADER, flags, uniforms, camera});
  Object.values(uniforms)
    .filter(value => value.isTexture)
    .forEach(texture => texture.dispose());
}

/** Renders `scene` and returns its RGBA pixels as Base64. */
export function renderScene(scene, width, height) {
  const view = createCamera(scene, width / height);
  if (renderer.domElement.width !== width * SUPERSAMPLING_FACTOR) {
    renderer.setSize(
      width * SUPERSAMPLING_FACTOR,
      height * SUPERSAMPLING_FACTOR,
    );
  }
  renderer.clear();
  drawQuad({
    fragmentShader: SHADOW_SHADER,
    flags: ['shadow'],
    uniforms: {
      ...view.cameraUniforms,
      ...scene.shadow,
      screenBounds: SHADOW_SCREEN_BOUNDS,
    },
    camera: view.camera,
  });
  scene.parts.forEach(part => drawPart(part, view));

  const pixels = readPixels(renderer.domElement, width, height);
  if (renderer.getContext().isContextLost()) {
    throw new Error('The WebGL context was lost during rendering');
  }
  return pixels;
}
