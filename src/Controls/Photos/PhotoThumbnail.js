import { StyleSheet, View } from 'react-native';
import useStyles from '../../Hooks/useStyles';
import { ellipsizeStart } from '../../Utils/Format';
import AppText from '../AppText';
import Touchable from '../Touchable';
import PhotoImage from './PhotoImage';

const MAX_NAME_LENGTH = 40;

/** A square photo above its name. `style` sets the width. */
const PhotoThumbnail = ({ photo, isNameHidden = false, style, onPress }) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={photo.fileName}
      accessibilityHint={photo.uri === null ? 'File missing' : undefined}
      style={[styles.thumbnail, style]}
      onPress={onPress}
    >
      <View style={styles.square}>
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      </View>
      {isNameHidden ? null : (
        <AppText variant="small">
          {ellipsizeStart(photo.fileName, MAX_NAME_LENGTH)}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  thumbnail: { gap: spacing.xs },
  square: {
    aspectRatio: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default PhotoThumbnail;
