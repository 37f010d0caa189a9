import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import HasOverlayContext from './HasOverlayContext';
import OverlayContext from './OverlayContext';

/**
 * Stacks sheets, dialogs and task progress above `children`, oldest first.
 *
 * Overlays are plain views rather than native Modals. iOS refuses to present a
 * view controller (a second sheet, the share sheet, a picker) while a Modal is
 * closing, and a Modal would also cover the toasts.
 */
const OverlayProvider = ({ children }) => {
  const [overlaysById, setOverlaysById] = useState(new Map());

  const actions = useMemo(
    () => ({
      // A modal overlay hides the layers below it from screen readers.
      setOverlay: (id, element, { isModal = true } = {}) =>
        setOverlaysById(previous =>
          new Map(previous).set(id, { id, element, isModal }),
        ),
      removeOverlay: id =>
        setOverlaysById(previous => {
          const remaining = new Map(previous);
          remaining.delete(id);
          return remaining;
        }),
    }),
    [],
  );

  const overlays = Array.from(overlaysById.values());
  const topModalIndex = overlays
    .map(({ isModal }) => isModal)
    .lastIndexOf(true);

  return (
    <OverlayContext value={actions}>
      <View
        style={styles.content}
        collapsable={false}
        aria-hidden={topModalIndex >= 0}
      >
        <HasOverlayContext value={overlays.length > 0}>
          {children}
        </HasOverlayContext>
      </View>
      {overlays.map(({ id, element }, index) => (
        <View
          key={id}
          testID="overlay-layer"
          style={styles.layer}
          collapsable={false}
          aria-hidden={index < topModalIndex}
        >
          {element}
        </View>
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
});

export default OverlayProvider;
