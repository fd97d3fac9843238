import {
  Box3,
  MathUtils,
  Matrix3,
  Matrix4,
  PerspectiveCamera,
  Vector3,
} from 'three';

const CAMERA_DISTANCE = 5;
const ELEVATION = MathUtils.degToRad(7);
const TARGET_HEIGHT = 0.462;
const FRAME_HEIGHT = 1.18;
const BOUNDS_MARGIN = 0.004;

/** Returns the camera for a scene. Zooming scales it about the origin, so all bottles share one baseline. */
export function createCamera({yawDegrees, zoom}, aspect) {
  const yaw = MathUtils.degToRad(yawDegrees);
  const fieldOfView = MathUtils.radToDeg(
    2 * Math.atan(FRAME_HEIGHT / 2 / CAMERA_DISTANCE),
  );
  const camera = new PerspectiveCamera(fieldOfView, aspect, 2, 10);
  const target = new Vector3(0, TARGET_HEIGHT / zoom, 0);
  camera.position
    .setFromSphericalCoords(
      CAMERA_DISTANCE / zoom,
      Math.PI / 2 - ELEVATION,
      yaw,
    )
    .add(target);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  return {
    camera,
    cameraUniforms: {
      eyePosition: camera.position,
      bottleFromClip: new Matrix4().multiplyMatrices(
        camera.matrixWorld,
        camera.projectionMatrixInverse,
      ),
      studioFromBottle: new Matrix3().setFromMatrix4(
        new Matrix4().makeRotationY(-yaw),
      ),
    },
  };
}

/** Returns the clip-space rectangle (left, bottom, right, top) around the bounding box of `part`. */
export function getScreenBounds(
  {size: [halfWidth, height, halfDepth], elevation},
  camera,
) {
  const {min, max} = new Box3(
    new Vector3(-halfWidth, elevation, -halfDepth),
    new Vector3(halfWidth, elevation + height, halfDepth),
  )
    .expandByScalar(BOUNDS_MARGIN)
    .applyMatrix4(
      new Matrix4().multiplyMatrices(
        camera.projectionMatrix,
        camera.matrixWorldInverse,
      ),
    );
  return [min.x, min.y, max.x, max.y];
}
