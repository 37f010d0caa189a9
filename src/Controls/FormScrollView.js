import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import FooterHeightContext from '../Context/FooterHeightContext';
import { SPACING } from '../Themes/Metrics';

// Space below the caret for the input's padding and its error line.
const CARET_CLEARANCE = 64;

/** A padded scroll view that keeps the focused input above the keyboard. */
const FormScrollView = ({ contentContainerStyle, ...scrollViewProps }) => {
  const footerHeight = useContext(FooterHeightContext);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.xl },
});

export default FormScrollView;
