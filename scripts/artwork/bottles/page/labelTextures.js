import {CanvasTexture, LinearFilter} from 'three';

import {drawText, layOutText} from './labelText';

const PIXELS_PER_UNIT = 1300;
const BORDER_INSET = 0.055;
const BORDER_WIDTH = 0.009;
const RIM_WIDTH = 0.055;
// Printed text runs up a narrow bottle when that enlarges it by this factor.
const ROTATION_GAIN = 1.5;
// The share of the label's width and height that text may fill.
const TEXT_AREAS = {
  print: [0.96, 0.94],
  paper: [0.8, 0.76],
  plate: [0.8, 0.78],
  oval: [0.72, 0.62],
  medallion: [0.7, 0.58],
};

function createContext(label) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(2 * label.halfWidth * PIXELS_PER_UNIT);
  canvas.height = Math.round(2 * label.halfHeight * PIXELS_PER_UNIT);
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.translate(canvas.width / 2, canvas.height / 2);
  return context;
}

/** `inset` is a fraction of the label's shorter side. */
function traceEdge(context, label, inset) {
  const {width, height} = context.canvas;
  const padding = 1 + inset * Math.min(width, height);
  const radiusX = width / 2 - padding;
  const radiusY = height / 2 - padding;
  context.beginPath();
  if (label.isElliptical) {
    context.ellipse(0, 0, radiusX, radiusY, 0, 0, 2 * Math.PI);
  } else {
    context.roundRect(-radiusX, -radiusY, 2 * radiusX, 2 * radiusY, 3);
  }
}

function drawGround(context, label, {ground, rim, ink}) {
  const {width, height} = context.canvas;
  const isMedallion = label.style === 'medallion';
  traceEdge(context, label, 0);
  context.fillStyle = isMedallion ? rim : ground;
  context.fill();
  context.lineWidth = 2;
  context.strokeStyle = 'rgba(0, 0, 0, 0.3)';
  context.stroke();
  if (isMedallion) {
    traceEdge(context, label, RIM_WIDTH);
    context.fillStyle = ground;
    context.fill();
    context.stroke();
  }
  if (label.font !== 'sans' || label.style !== 'paper') {
    traceEdge(context, label, isMedallion ? 1.6 * RIM_WIDTH : BORDER_INSET);
    context.lineWidth = BORDER_WIDTH * Math.min(width, height);
    context.strokeStyle = isMedallion ? rim : ink;
    context.stroke();
  }
}

function drawLettering(context, label, ink) {
  const [widthShare, heightShare] = TEXT_AREAS[label.style];
  const width = widthShare * context.canvas.width;
  const height = heightShare * context.canvas.height;
  const upright = layOutText(context, label, {width, height});
  const rotated = layOutText(context, label, {width: height, height: width});
  const isRotated =
    label.style === 'print' &&
    rotated[0].size > ROTATION_GAIN * upright[0].size;
  context.rotate(isRotated ? -Math.PI / 2 : 0);
  context.fillStyle = ink;
  context.strokeStyle = ink;
  drawText(context, isRotated ? rotated : upright);
}

function paintTexture(label, palette) {
  const context = createContext(label);
  if (label.style !== 'print') {
    drawGround(context, label, palette);
  }
  drawLettering(context, label, palette.ink);
  return Object.assign(new CanvasTexture(context.canvas), {
    flipY: false,
    premultiplyAlpha: true,
    generateMipmaps: false,
    minFilter: LinearFilter,
  });
}

/** Paints the label twice: once in color, and once as a mask that is white where it is metal. */
export function createLabelTextures(label) {
  return {
    labelColorMap: paintTexture(label, {
      ground: label.groundColor,
      rim: label.rimColor,
      ink: label.inkColor,
    }),
    labelMetalMap: paintTexture(label, {
      ground: label.style === 'plate' ? 'white' : 'black',
      rim: 'white',
      ink: 'black',
    }),
  };
}
