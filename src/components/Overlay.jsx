import {Portal} from '@gorhom/portal';
import {useContext, useEffect} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import DirectionView from './DirectionView';
import {OVERLAY_HOST_NAME, OverlayCountContext} from './OverlayHost';

/**
 * Renders children above the whole app, outside the navigation context. New
 * props arrive one commit late, so a text input's state belongs inside children.
 */
function Overlay({children}) {
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal hostName={OVERLAY_HOST_NAME}>
      <DirectionView style={StyleSheet.absoluteFill}>{children}</DirectionView>
    </Portal>
  );
}

export default Overlay;
