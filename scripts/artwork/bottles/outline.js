const POINT_SPACING = 0.004;
const CURVE_SEGMENT_COUNT = 48;

function sampleCubic(controlPoints) {
  return Array.from({length: CURVE_SEGMENT_COUNT}, (_, index) => {
    const t = (index + 1) / CURVE_SEGMENT_COUNT;
    const weights = [
      (1 - t) ** 3,
      3 * t * (1 - t) ** 2,
      3 * t ** 2 * (1 - t),
      t ** 3,
    ];
    return [0, 1].map(axis =>
      controlPoints.reduce(
        (sum, point, pointIndex) => sum + point[axis] * weights[pointIndex],
        0,
      ),
    );
  });
}

function parsePath(path) {
  const points = [[0, 0]];
  for (const command of path.match(/[LC][^LC]+/g)) {
    const [x1, y1, x2, y2, x3, y3] = command
      .slice(1)
      .trim()
      .split(/\s+/)
      .map(Number);
    if (command.startsWith('L')) {
      points.push([x1, y1]);
    } else {
      points.push(
        ...sampleCubic([points.at(-1), [x1, y1], [x2, y2], [x3, y3]]),
      );
    }
  }
  return points;
}

function resamplePoints(points) {
  const samples = [];
  let offset = 0;
  points.slice(1).forEach(([endX, endY], index) => {
    const [startX, startY] = points[index];
    const length = Math.hypot(endX - startX, endY - startY);
    for (; offset < length; offset += POINT_SPACING) {
      const t = offset / length;
      samples.push([
        startX + (endX - startX) * t,
        startY + (endY - startY) * t,
      ]);
    }
    offset -= length;
  });
  return [...samples, points.at(-1)];
}

/** Rounds corners by repeated neighbor averaging. The end points stay on the axis of symmetry. */
function roundCorners(points, cornerRadius) {
  const passCount = Math.round(0.5 * (cornerRadius / POINT_SPACING) ** 2);
  let current = resamplePoints(points);
  for (let pass = 0; pass < passCount; pass += 1) {
    current = current.map(([x, y], index, all) => {
      const previous = all[index - 1] ?? [-all[1][0], all[1][1]];
      const next = all[index + 1] ?? [-previous[0], previous[1]];
      return [
        (previous[0] + 2 * x + next[0]) / 4,
        (previous[1] + 2 * y + next[1]) / 4,
      ];
    });
  }
  return current;
}

/**
 * Returns the right half of a symmetric silhouette as evenly spaced `[x, y]` points, from bottom to top.
 * `path` holds absolute SVG `L` and `C` commands in the unit square; it starts at (0, 0) and ends on x = 0.
 */
export function createOutline({path, halfWidth, height, cornerRadius}) {
  const points = parsePath(path).map(([x, y]) => [x * halfWidth, y * height]);
  return roundCorners(points, cornerRadius);
}

/** Cuts `outline` at `cutHeight` and returns the lower and upper outlines, each standing on y = 0. */
export function splitOutline(outline, cutHeight, cornerRadius) {
  const cutIndex = outline.findIndex(([, y]) => y >= cutHeight);
  const cutX = outline[cutIndex][0];
  const lower = [
    ...outline.slice(0, cutIndex),
    [cutX, cutHeight],
    [0, cutHeight],
  ];
  const upper = [
    [0, 0],
    [cutX, 0],
    ...outline
      .slice(cutIndex + 1)
      .map(([x, y]) => [x, Math.max(y - cutHeight, 0)]),
  ];
  return [roundCorners(lower, cornerRadius), roundCorners(upper, cornerRadius)];
}

/** Returns the largest x of `outline` between `minY` and `maxY`. */
export function getHalfWidth(outline, minY = -Infinity, maxY = Infinity) {
  return Math.max(
    ...outline.filter(([, y]) => y >= minY && y <= maxY).map(([x]) => x),
  );
}

export function getHeight(outline) {
  return Math.max(...outline.map(([, y]) => y));
}
