import { Fragment, memo, useId, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import useDialogs from '../Hooks/useDialogs';
import useExclusiveAction from '../Hooks/useExclusiveAction';
import useTheme from '../Hooks/useTheme';
import { SIZES, SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

const FADE_WIDTH = 32;
const MAX_LABEL_WIDTH = 220;

/** Fades out the label that the left edge cuts. */
const EdgeFade = () => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.page} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

/**
 * `labels` is the path from the root. `onSelect` receives an ancestor's index.
 * A path that overflows scrolls, and gets a button that lists every ancestor.
 */
const Breadcrumb = ({ labels, onSelect }) => {
  const { chooseOption } = useDialogs();
  const scrollViewRef = useRef(null);
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const ancestorLabels = labels.slice(0, -1);
  // The 1-point tolerance absorbs layout rounding.
  const isOverflowing = contentWidth > width + 1;
  const labelStyle = [
    styles.label,
    {
      maxWidth: Math.min(
        MAX_LABEL_WIDTH,
        width - SIZES.touchTarget - FADE_WIDTH,
      ),
    },
  ];

  const showCurrentLabel = () =>
    scrollViewRef.current?.scrollToEnd({ animated: false });

  const handleContentSizeChange = newContentWidth => {
    setContentWidth(newContentWidth);
    showCurrentLabel();
  };

  const [handleListAncestors] = useExclusiveAction(async () => {
    const selectedIndex = await chooseOption({
      title: 'Go up to',
      options: ancestorLabels.map((label, index) => ({
        value: index,
        label,
        icon: index === 0 ? 'file-tree' : 'subdirectory-arrow-right',
      })),
    });
    if (selectedIndex !== null) {
      onSelect(selectedIndex);
    }
  });

  return (
    <View
      role="navigation"
      aria-label="Breadcrumb"
      style={styles.breadcrumb}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {isOverflowing ? (
        <IconButton
          icon="dots-horizontal"
          label="Show the whole path"
          tone="primary"
          onPress={handleListAncestors}
        />
      ) : null}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={showCurrentLabel}
        onContentSizeChange={handleContentSizeChange}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
      >
        {ancestorLabels.map((label, index) => (
          <Fragment key={index}>
            <Touchable style={styles.ancestor} onPress={() => onSelect(index)}>
              <AppText
                variant="label"
                tone="primary"
                numberOfLines={1}
                style={labelStyle}
              >
                {label}
              </AppText>
            </Touchable>
            <Icon name="chevron-right" size={18} tone="neutral" />
          </Fragment>
        ))}
        <AppText variant="label" numberOfLines={1} style={labelStyle}>
          {labels[labels.length - 1]}
        </AppText>
      </ScrollView>
      {isOverflowing && isScrolled ? <EdgeFade /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  breadcrumb: { flexDirection: 'row' },
  content: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  ancestor: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { paddingHorizontal: SPACING.xs },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SIZES.touchTarget,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});

export default memo(Breadcrumb);
