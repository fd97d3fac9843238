import {
  getApparentBodyColor,
  getBodyColors,
  getCapColor,
  METAL_COLORS,
  toLinear,
} from './bottleColors';
import {createBottleGeometry} from './bottleGeometry';
import {createLabel} from './bottleLabel';
import {getHalfWidth} from './outline';

const MAX_BOTTLE_HEIGHT = 1;
const MAX_BOTTLE_WIDTH = 0.76;
const WHITE = [1, 1, 1];
const POLISHED_BLUR = 4;
const BRUSHED_BLUR = 15;
const PUMP_RADIUS = 0.015;
const PUMP_LENGTH = 0.125;
const DIP_TUBE_OPACITY = 0.2;
const MIN_PALE_CHANNEL = 0.62;
const PALE_LIQUID_TRANSPARENCY = 0.2;
const SHADOW_SPREAD = 0.17;
const FOOTPRINT_HEIGHT = 0.012;

function createMetalPart(solid, color) {
  return {
    ...solid,
    material: 'metal',
    baseColor: color,
    topColor: color,
    metalBlur: POLISHED_BLUR,
  };
}

function createBodyPart(bottle, body, label, metalColor) {
  const colors = getBodyColors(bottle);
  const height = body.size[1];
  const hasFiligree = bottle.texture === 'filigree';
  const hasPump = bottle.shape !== 'attar' && !hasFiligree;
  const paleness = Math.min(...colors.liquidColor);
  return {
    ...body,
    ...colors,
    material: bottle.finish,
    label,
    hasFiligree,
    metalColor: hasFiligree ? metalColor : toLinear(METAL_COLORS.silver),
    metalBlur: BRUSHED_BLUR,
    stem: [
      hasPump ? PUMP_RADIUS : 0,
      body.outline.at(-1)[1] - PUMP_LENGTH,
      height,
    ],
    dipTubeOpacity: hasPump ? DIP_TUBE_OPACITY : 0,
    // An almost colorless liquid lets the page through, or it would look like milk in the dark theme.
    liquidTransparency:
      paleness > MIN_PALE_CHANNEL ? PALE_LIQUID_TRANSPARENCY : 0,
  };
}

function createCapPart(bottle, cap, metalColor) {
  if (bottle.capShape === 'none') {
    return createMetalPart(cap, metalColor);
  }
  const [halfWidth, height, halfDepth] = cap.size;
  return {
    ...createMetalPart(cap, getCapColor(bottle)),
    material: bottle.capMaterial === 'glass' ? 'crystal' : bottle.capMaterial,
    metalBlur: cap.section === 'flat' ? 2 * POLISHED_BLUR : POLISHED_BLUR,
    metalColor,
    liquidColor: WHITE,
    stem: [
      Math.min(0.24 * halfWidth, 0.45 * halfDepth),
      0,
      Math.min(0.42 * height, 0.085),
    ],
  };
}

function createShadow(bottle, {body, foot}) {
  const base = foot ?? body;
  const halfWidth = getHalfWidth(base.outline, 0, FOOTPRINT_HEIGHT);
  const halfDepth =
    base.section === 'round'
      ? halfWidth
      : base.size[2] - 0.5 * base.edgeRadius - 0.3 * base.bevel;
  const cornerRadius =
    Math.min(halfWidth, halfDepth) * (base.section === 'flat' ? 0.3 : 1);
  return {
    footprint: [halfWidth, halfDepth, cornerRadius],
    ellipseRadii: [
      (halfWidth + body.size[0]) / 2 + SHADOW_SPREAD,
      halfDepth + 1.4 * SHADOW_SPREAD,
    ],
    shadowColor: toLinear(getApparentBodyColor(bottle)).map(
      channel => 0.002 + 0.008 * channel,
    ),
  };
}

function getZoom({body, cap, yawDegrees}) {
  const yaw = (yawDegrees * Math.PI) / 180;
  const width =
    2 * (body.size[0] * Math.cos(yaw) + body.size[2] * Math.sin(yaw));
  return Math.min(
    MAX_BOTTLE_HEIGHT / (cap.elevation + cap.size[1]),
    MAX_BOTTLE_WIDTH / width,
  );
}

/** Turns `descriptor` (a parsed `bottle` and the label's names) into the JSON scene that the page renders. */
export function createBottleScene(descriptor) {
  const {bottle} = descriptor;
  const geometry = createBottleGeometry(bottle);
  const metalColor = toLinear(METAL_COLORS[bottle.metal]);
  const fittings = [geometry.foot, geometry.collar].filter(Boolean);
  return {
    yawDegrees: geometry.yawDegrees,
    zoom: getZoom(geometry),
    shadow: createShadow(bottle, geometry),
    parts: [
      createBodyPart(
        bottle,
        geometry.body,
        createLabel(descriptor, geometry.labelArea),
        metalColor,
      ),
      ...fittings.map(fitting => createMetalPart(fitting, metalColor)),
      createCapPart(bottle, geometry.cap, metalColor),
    ],
  };
}
