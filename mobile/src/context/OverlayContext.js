import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const OverlayContext = createContext(null);

/**
 * Returns `openOverlay(Component, props)`, which shows a sheet or dialog above the current screen.
 * The component gets `onClose(result)`, and the returned promise resolves to that result.
 */
export function useOverlay() {
  return useContext(OverlayContext);
}

// Overlays are not native modals, which would cover toasts, and not Paper portals, which delay each update and so make
// the cursor of a controlled text field jump.
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const openComponents = useRef(new Set());
  const nextKey = useRef(0);

  const openOverlay = useCallback((Component, props) => {
    // A double tap must not open the same overlay twice.
    if (openComponents.current.has(Component)) {
      return Promise.resolve(undefined);
    }
    openComponents.current.add(Component);
    Keyboard.dismiss();
    const key = nextKey.current++;
    return new Promise((resolve) => {
      function handleClose(result) {
        openComponents.current.delete(Component);
        setOverlays((current) => current.filter((overlay) => overlay.key !== key));
        resolve(result);
      }
      setOverlays((current) => [...current, { key, element: <Component {...props} onClose={handleClose} /> }]);
    });
  }, []);

  return (
    <OverlayContext value={openOverlay}>
      {[{ key: 'screens', element: children }, ...overlays].map(({ key, element }, index) => (
        <View key={key} style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={index < overlays.length}>
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}
