import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, useRef } from 'react';
import useOverlays from '../Hooks/useOverlays';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet. `onClose` asks the owner to set `visible` to false, and
 * `onClosed` follows the closing animation, during which the last content stays.
 *
 * The content mounts in OverlayProvider. It can use the app's and the
 * navigator's contexts, but not a context provided inside a screen.
 */
const Sheet = ({ visible, onClosed, ...panelProps }) => {
  const overlayId = useId();
  const { setOverlay, removeOverlay } = useOverlays();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const mountedPropsRef = useRef(null);

  const handleClosed = () => {
    mountedPropsRef.current = null;
    removeOverlay(overlayId);
    onClosed?.();
  };

  useLayoutEffect(() => {
    if (visible) {
      mountedPropsRef.current = panelProps;
    }
    if (mountedPropsRef.current) {
      setOverlay(
        overlayId,
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <SheetPanel
              {...mountedPropsRef.current}
              visible={Boolean(visible)}
              onClosed={handleClosed}
            />
          </NavigationRouteContext>
        </NavigationContext>,
      );
    }
  });

  useLayoutEffect(
    () => () => {
      if (mountedPropsRef.current) {
        removeOverlay(overlayId);
      }
    },
    [overlayId, removeOverlay],
  );

  return null;
};

export default Sheet;
