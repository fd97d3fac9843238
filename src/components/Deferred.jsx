import {useDeferredValue} from 'react';

/** Mounts children in a background render, so that the rest of the screen appears first. fallback shows meanwhile. */
function Deferred({fallback = null, children}) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}

export default Deferred;
