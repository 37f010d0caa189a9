import { useState } from 'react';
import { TextInput, View } from 'react-native';
import useControlledText from '../Hooks/useControlledText';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { MAX_FONT_SCALE } from '../Themes/Metrics';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import { createInputStyles } from './InputStyles';

/** Props not listed here, including `ref`, go to the TextInput. */
const TextField = ({
  label,
  hint,
  error,
  isRequired,
  isLabelHidden,
  isDisabled = false,
  isPill = false,
  icon,
  suffix,
  trailing,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles(createInputStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useControlledText(value, onChangeText);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isRequired={isRequired}
      isLabelHidden={isLabelHidden}
      style={style}
    >
      <View
        style={[
          styles.box,
          isPill && styles.pill,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon ? (
          <Icon name={icon} tone="neutral" style={styles.leading} />
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          autoCorrect={false}
          smartInsertDelete={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          readOnly={isDisabled}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.mutedText}
          style={[
            styles.text,
            inputProps.multiline && styles.multiline,
            isDisabled && styles.muted,
          ]}
          {...textProps}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {suffix ? (
          <AppText tone="neutral" style={styles.trailing}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
};

export default TextField;
