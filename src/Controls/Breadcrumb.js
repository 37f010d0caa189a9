import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `labels` is the path from the root. `onSelect` receives an ancestor's index. */
const Breadcrumb = ({ labels, onSelect, style }) => {
  const scrollViewRef = useRef(null);
  const showCurrentLabel = () =>
    scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      role="navigation"
      aria-label="Breadcrumb"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
      onLayout={showCurrentLabel}
      onContentSizeChange={showCurrentLabel}
    >
      {labels.slice(0, -1).map((label, index) => (
        <Fragment key={index}>
          <Touchable style={styles.ancestor} onPress={() => onSelect(index)}>
            <AppText
              variant="label"
              tone="primary"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
          <Icon name="chevron-right" size={18} tone="neutral" />
        </Fragment>
      ))}
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {labels[labels.length - 1]}
      </AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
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
  label: { maxWidth: 220, paddingHorizontal: SPACING.xs },
});

export default Breadcrumb;
