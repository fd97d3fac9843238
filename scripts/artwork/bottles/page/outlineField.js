import {DataTexture, FloatType, LinearFilter, RedFormat} from 'three';

// Must equal NORMAL_SPACING in march.glsl.
const TEXEL_SIZE = 0.003;
const MARGIN = 8 * TEXEL_SIZE;

/** `coordinates` holds the outline as x, y pairs. The result is negative inside the outline. */
function getSignedDistance(coordinates, x, y) {
  let minSquaredDistance = Infinity;
  let isInside = false;
  for (let index = 2; index < coordinates.length; index += 2) {
    const edgeX = coordinates[index] - coordinates[index - 2];
    const edgeY = coordinates[index + 1] - coordinates[index - 1];
    const offsetX = x - coordinates[index - 2];
    const offsetY = y - coordinates[index - 1];
    const projection = offsetX * edgeX + offsetY * edgeY;
    const squaredLength = edgeX * edgeX + edgeY * edgeY;
    const t =
      projection <= 0
        ? 0
        : projection >= squaredLength
          ? 1
          : projection / squaredLength;
    const squaredDistance =
      (offsetX - edgeX * t) ** 2 + (offsetY - edgeY * t) ** 2;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
    }
    const spansY = coordinates[index - 1] > y !== coordinates[index + 1] > y;
    if (spansY && offsetX < (edgeX * offsetY) / edgeY) {
      isInside = !isInside;
    }
  }
  return Math.sqrt(minSquaredDistance) * (isInside ? -1 : 1);
}

/** Bakes the 2D signed distance to `outline` into a texture, so that one shader program serves every silhouette. */
export function createOutlineField({outline, size: [halfWidth, height]}) {
  const columnCount = Math.ceil((halfWidth + MARGIN) / TEXEL_SIZE);
  const rowCount = Math.ceil((height + 2 * MARGIN) / TEXEL_SIZE);
  const coordinates = Float64Array.from(outline.flat());
  const distances = new Float32Array(columnCount * rowCount);
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      distances[row * columnCount + column] = getSignedDistance(
        coordinates,
        (column + 0.5) * TEXEL_SIZE,
        (row + 0.5) * TEXEL_SIZE - MARGIN,
      );
    }
  }
  const texture = new DataTexture(
    distances,
    columnCount,
    rowCount,
    RedFormat,
    FloatType,
  );
  texture.minFilter = LinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  const fieldHeight = rowCount * TEXEL_SIZE;
  return {
    outlineField: texture,
    outlineTransform: [
      1 / (columnCount * TEXEL_SIZE),
      1 / fieldHeight,
      0,
      MARGIN / fieldHeight,
    ],
  };
}
