import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../Themes/Metrics';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import OptionLabel from '../OptionLabel';
import SheetPanel from '../SheetPanel';
import Touchable from '../Touchable';
import useDialogResult from './useDialogResult';

const OptionsDialog = ({ title, message, options, onResult }) => {
  const { closeDialog, panelProps } = useDialogResult(onResult, null);

  return (
    <SheetPanel {...panelProps} title={title}>
      {message ? <AppText>{message}</AppText> : null}
      <View>
        {options.map((option, index) => {
          const tone = option.isDestructive ? 'danger' : undefined;
          return (
            <Touchable
              key={index}
              aria-label={option.label}
              accessibilityHint={option.hint}
              isDisabled={option.isDisabled}
              style={styles.option}
              onPress={() => closeDialog(option.value)}
            >
              {option.icon ? <IconDisc icon={option.icon} tone={tone} /> : null}
              <OptionLabel
                label={option.label}
                hint={option.hint}
                tone={tone}
              />
            </Touchable>
          );
        })}
      </View>
    </SheetPanel>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});

export default OptionsDialog;
