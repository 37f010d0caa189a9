import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import Chip from '../../../Controls/Chip';
import useStyles from '../../../Hooks/useStyles';
import { SPACING } from '../../../Themes/Metrics';

const FileTabs = ({ sources, selectedKey, onSelect }) => {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const offsetsByKeyRef = useRef(new Map());

  // A failed save selects its file, whose tab may be out of view.
  useEffect(() => {
    const offset = offsetsByKeyRef.current.get(selectedKey) ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, offset - SPACING.xxl) });
  }, [selectedKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Files"
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {sources.map(({ key, fileName, error }) => (
        <Chip
          key={key}
          role="radio"
          label={fileName}
          aria-label={error ? `${fileName}, can’t be read` : fileName}
          icon={error ? 'alert-circle' : 'file-delimited-outline'}
          isSelected={key === selectedKey}
          style={styles.tab}
          onLayout={({ nativeEvent }) =>
            offsetsByKeyRef.current.set(key, nativeEvent.layout.x)
          }
          onPress={() => onSelect(key)}
        />
      ))}
    </ScrollView>
  );
};

const createStyles = ({ colors, spacing }) => ({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tab: { maxWidth: 220 },
});

export default FileTabs;
