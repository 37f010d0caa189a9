import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import { addSavedToastListener } from '../Utils/Toasts';
import AppText from './AppText';
import Icon from './Icon';

const VISIBLE_DURATION_MS = 1500;

/**
 * After `showSavedToast`, briefly covers `children`: the top bar's subtitle,
 * where no screen has an input or a button.
 */
const SavedToast = ({ children }) => {
  const styles = useStyles(createStyles);
  const navigation = useContext(NavigationContext);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    let timeout;
    const removeListener = addSavedToastListener(() => {
      if (navigation?.isFocused()) {
        setIsVisible(true);
        clearTimeout(timeout);
        timeout = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
      }
    });
    return () => {
      removeListener();
      clearTimeout(timeout);
    };
  }, [navigation]);

  return (
    <View style={isVisible && styles.line}>
      {children}
      {isVisible ? (
        <View role="status" style={styles.cover}>
          <View style={styles.pill}>
            <Icon name="check-circle" size={16} tone="success" />
            <AppText variant="small" tone="success" maxFontSizeMultiplier={1.2}>
              Saved
            </AppText>
          </View>
        </View>
      ) : null}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing, typography }) => ({
  line: { minHeight: typography.small.lineHeight },
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});

export default SavedToast;
