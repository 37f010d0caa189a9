import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useTheme from '../Hooks/useTheme';
import { SPACING } from '../Themes/Metrics';
import AppText from './AppText';

const LoadingState = ({ label = 'Loading…' }) => {
  const { colors } = useTheme();

  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primaryText} />
      <AppText tone="neutral">{label}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});

export default LoadingState;
