import { useState } from 'react';
import { View } from 'react-native';
import useControllers from '../../Hooks/useControllers';
import useDevice from '../../Hooks/useDevice';
import useStyles from '../../Hooks/useStyles';
import AppText from '../AppText';
import Icon from '../Icon';

/** A stored photo at the size of `style`, or the "File missing" placeholder. */
const PhotoImage = ({ photo, style, ...imageProps }) => {
  const styles = useStyles(createStyles);
  const { FileImage } = useDevice().images;
  const { photos } = useControllers();
  const [failedUri, setFailedUri] = useState(null);

  if (photo.uri === null || photo.uri === failedUri) {
    return (
      <View style={[styles.placeholder, style]}>
        <Icon name="image-off-outline" tone="warning" size={28} />
        <AppText variant="label" tone="warning" style={styles.label}>
          File missing
        </AppText>
      </View>
    );
  }
  return (
    <FileImage
      path={photos.getPhotoPath(photo)}
      style={style}
      onError={() => setFailedUri(photo.uri)}
      {...imageProps}
    />
  );
};

const createStyles = ({ colors, spacing }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  label: { textAlign: 'center' },
});

export default PhotoImage;
