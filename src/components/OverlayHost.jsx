import {PortalHost, PortalProvider} from '@gorhom/portal';
import {createContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const OVERLAY_HOST_NAME = 'overlays';
export const OverlayCountContext = createContext(null);

/** Draws sheets and dialogs over children, which screen readers skip meanwhile. */
function OverlayHost({children}) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
        <PortalHost name={OVERLAY_HOST_NAME} />
      </PortalProvider>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default OverlayHost;
