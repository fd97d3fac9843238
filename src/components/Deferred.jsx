import {useDeferredValue} from 'react';

/** Mounts children in a background render, so that what is above the fold appears first. */
function Deferred({children}) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}

export default Deferred;
