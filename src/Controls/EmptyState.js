import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import IconDisc from './IconDisc';
import KeyboardSpacer from './KeyboardSpacer';

/** `children` are the buttons for the next action. */
const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  hint,
  children,
  style,
}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, style]}
  >
    <IconDisc icon={icon} tone={tone} size={88} />
    <View style={styles.column}>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="neutral" style={styles.centered}>
          {hint}
        </AppText>
      ) : null}
    </View>
    {children ? <View style={styles.column}>{children}</View> : null}
    <KeyboardSpacer />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  centered: { textAlign: 'center' },
});

export default EmptyState;
