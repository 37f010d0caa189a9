import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PhotoThumbnail from '../../../Controls/Photos/PhotoThumbnail';
import StatusTag from '../../../Controls/StatusTag';
import { SPACING } from '../../../Themes/Metrics';

const PhotoTile = ({ photo, onOpen }) => (
  <View testID="photo-tile" style={styles.tile}>
    <PhotoThumbnail isNameHidden photo={photo} onPress={() => onOpen(photo)} />
    {photo.reviewStatus === 'redo' ? (
      <StatusTag label="Redo" icon="replay" tone="danger" style={styles.tag} />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  tile: { padding: SPACING.xs },
  tag: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    pointerEvents: 'none',
  },
});

export default memo(PhotoTile);
