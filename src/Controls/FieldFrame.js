import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Icon from './Icon';
import LiveRegion from './LiveRegion';

/** Draws `label` above an input, and `error` or else `hint` below it. */
const FieldFrame = ({
  label,
  hint,
  error,
  isRequired = false,
  isLabelHidden = false,
  style,
  children,
}) => (
  <View style={[styles.frame, style]}>
    {label && !isLabelHidden ? (
      <AppText variant="label">
        {label}
        {isRequired ? (
          <AppText variant="label" tone="danger">
            {' '}
            *
          </AppText>
        ) : null}
      </AppText>
    ) : null}
    {children}
    {error ? (
      <LiveRegion role="alert" style={styles.error}>
        <Icon name="alert-circle" size={20} tone="danger" />
        <AppText variant="caption" tone="danger" style={styles.errorText}>
          {error}
        </AppText>
      </LiveRegion>
    ) : null}
    {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});

export default FieldFrame;
