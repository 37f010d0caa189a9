import { StyleSheet, View } from 'react-native';
import useStyles from '../../Hooks/useStyles';
import AppText from '../AppText';
import Touchable from '../Touchable';
import PhotoImage from './PhotoImage';

/** A square photo with its whole name below it, or beside it. */
const PhotoThumbnail = ({
  photo,
  isNameHidden = false,
  isNameBeside = false,
  style,
  onPress,
}) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={photo.fileName}
      accessibilityHint={photo.uri === null ? 'File missing' : undefined}
      style={[styles.thumbnail, isNameBeside && styles.row, style]}
      onPress={onPress}
    >
      <View style={[styles.square, isNameBeside && styles.rowSquare]}>
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      </View>
      {isNameHidden ? null : (
        <AppText
          variant={isNameBeside ? 'caption' : 'small'}
          style={isNameBeside && styles.rowName}
        >
          {photo.fileName}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowSquare: { width: 84 },
  rowName: { flex: 1, minWidth: 0 },
});

export default PhotoThumbnail;
