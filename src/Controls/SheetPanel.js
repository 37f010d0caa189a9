import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { DOUBLE_TAP_INTERVAL_MS } from '../Hooks/useDoubleTapGuard';
import useHardwareBack from '../Hooks/useHardwareBack';
import useLatestCallback from '../Hooks/useLatestCallback';
import useStyles from '../Hooks/useStyles';
import { hideActionToast } from '../Utils/Toasts';
import AppText from './AppText';
import DoubleTapBlocker from './DoubleTapBlocker';
import IconButton from './IconButton';

// ActionSheet's CloseRequestType.SWIPE; the package does not export the enum.
const SWIPE_REQUEST_TYPE = 0;

// Screen readers and keyboards use the Close button instead of the backdrop.
const BACKDROP_PROPS = { accessible: false, 'aria-hidden': true, tabIndex: -1 };

// The backdrop stays mounted for the second tap of a double tap on a button.
const CLOSE_ANIMATION_CONFIG = { duration: DOUBLE_TAP_INTERVAL_MS };

/** Draws a Sheet or a dialog. It must be rendered inside an overlay layer. */
const SheetPanel = ({
  visible,
  title,
  subtitle,
  footer,
  isDraggable = true,
  onClose,
  onOpened,
  onClosed,
  children,
}) => {
  const styles = useStyles(createStyles);
  const sheetRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  // The drag gesture would take touches from the ScrollView, so only one of the
  // two is enabled. The 1-point tolerance absorbs layout rounding.
  const isOverflowing = contentHeight > viewportHeight + 1;
  const isGestureEnabled = isDraggable && !isOverflowing;

  const handleDismiss = () => {
    if (visible) {
      onClose();
    }
  };

  // ActionSheet's gesture and close timer hold the callbacks of earlier renders.
  const handleRequestClose = useLatestCallback(requestType => {
    if (requestType === SWIPE_REQUEST_TYPE) {
      handleDismiss();
    }
    // Only the `visible` prop closes the sheet.
    return false;
  });

  const handleHidden = useLatestCallback(() => {
    if (visible) {
      // `visible` became true again during the closing animation.
      sheetRef.current?.show();
    } else {
      onClosed();
    }
  });

  const handlePositionChange = openPercentage => {
    if (openPercentage >= 100 && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      onOpened?.();
    }
  };

  // The second tap of a double tap lands on the backdrop of the opening sheet.
  const handleBackdropPress = () => {
    if (hasOpenedRef.current) {
      handleDismiss();
    }
  };

  useHardwareBack(handleDismiss);

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
      hideActionToast();
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [visible]);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled={isGestureEnabled}
      headerAlwaysVisible
      closeAnimationConfig={CLOSE_ANIMATION_CONFIG}
      closeOnPressBack={false}
      closeOnTouchBackdrop={false}
      defaultOverlayOpacity={0.6}
      disableElevation
      overdrawEnabled={false}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={[styles.indicator, !isGestureEnabled && styles.hidden]}
      onTouchBackdrop={handleBackdropPress}
      onRequestClose={handleRequestClose}
      onChange={handlePositionChange}
      onClose={handleHidden}
    >
      <View
        role="dialog"
        aria-label={title}
        style={styles.dialog}
        onAccessibilityEscape={handleDismiss}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {title}
            </AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          </View>
          <IconButton icon="close" label="Close" onPress={handleDismiss} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
          scrollEnabled={isOverflowing}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.divided]}>
            {footer}
          </View>
        ) : null}
        <DoubleTapBlocker isParentActive={visible} />
      </View>
    </ActionSheet>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  sheet: {
    maxWidth: sizes.maxSheetWidth,
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.outline,
  },
  hidden: { opacity: 0 },
  dialog: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingTop: 11, paddingBottom: spacing.xs },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  divided: { boxShadow: `0 -1px 0 ${colors.border}` },
});

export default SheetPanel;
