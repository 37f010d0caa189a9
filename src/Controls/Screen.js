import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FooterHeightContext from '../Context/FooterHeightContext';
import useStyles from '../Hooks/useStyles';
import TopBar from './TopBar';

const ScreenBody = ({ children, footer }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const handleFooterLayout = event =>
    setFooterHeight(event.nativeEvent.layout.height);

  return (
    <View style={[styles.body, insetStyle]}>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={[styles.body, styles.column]}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={styles.footer} onLayout={handleFooterLayout}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};

/**
 * A page inside the safe area. With `title`, it draws a TopBar and forwards the
 * remaining props to it. `footer` is an action bar that follows the keyboard.
 */
const Screen = ({ children, footer, ...topBarProps }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.page}>
      {'title' in topBarProps ? <TopBar {...topBarProps} /> : null}
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  footer: {
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default Screen;
