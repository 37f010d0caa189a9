import { ActivityIndicator, View } from 'react-native';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';

const SHUTTER_SIZE = 80;

/**
 * The shutter or, with a `fileName`, Retake and Keep. The three buttons never
 * share a position, so a double tap on one cannot press another.
 */
const CaptureBar = ({
  fileName,
  isReady,
  isCapturing,
  onCapture,
  onRetake,
  onKeep,
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  if (fileName === undefined) {
    return (
      <Touchable
        aria-label="Take photo"
        isDisabled={!isReady || isCapturing}
        style={styles.shutterRing}
        onPress={onCapture}
      >
        <View style={styles.shutter}>
          {isCapturing ? (
            <ActivityIndicator aria-hidden color={colors.media} />
          ) : null}
        </View>
      </Touchable>
    );
  }
  return (
    <>
      <AppText variant="label" color={colors.onMedia} style={styles.fileName}>
        {fileName}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label="Retake"
          variant="media"
          style={styles.button}
          onPress={onRetake}
        />
        <Button label="Keep" style={styles.button} onPress={onKeep} />
      </View>
    </>
  );
};

const createStyles = ({ colors, spacing }) => ({
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.onMedia,
  },
  fileName: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: SHUTTER_SIZE },
  button: { flex: 1, minHeight: 60 },
});

export default CaptureBar;
