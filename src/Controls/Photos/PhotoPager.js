import { useCallback, useReducer, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import useTheme from '../../Hooks/useTheme';
import { SPACING } from '../../Themes/Metrics';
import { formatDateTime, formatInteger } from '../../Utils/Format';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import MediaFrame from './MediaFrame';
import PhotoImage from './PhotoImage';

// The current photo and one on each side.
const MOUNTED_PHOTO_COUNT = 3;
const MISSING_FILE_ASPECT_RATIO = 4 / 3;
const SOURCE_LABELS = { camera: 'Camera', gallery: 'Gallery' };

const describeOrigin = ({ uri, takenAt, source }) =>
  uri === null
    ? 'The file is not on this phone'
    : `${formatDateTime(takenAt)} · ${SOURCE_LABELS[source] ?? 'Imported'}`;

/** An imported photo's dimensions are unknown, so it may use the whole window. */
const getPhotoSize = ({ uri, widthPx, heightPx }, windowSize) => {
  if (uri === null) {
    return fitContainer(MISSING_FILE_ASPECT_RATIO, windowSize);
  }
  return widthPx > 0
    ? fitContainer(widthPx / heightPx, windowSize)
    : windowSize;
};

/**
 * A full-screen viewer with swipe and zoom; a tap hides its bars. `photos` must
 * not be empty. `getActions(photo)` returns the Button props of its actions.
 */
const PhotoPager = ({
  photos,
  initialIndex = 0,
  renderSubtitle,
  getActions,
  onClose,
}) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef(null);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [areBarsHidden, toggleBars] = useReducer(isHidden => !isHidden, false);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];

  const renderPhoto = useCallback(
    item => (
      <PhotoImage
        photo={item}
        resizeMode="contain"
        // Decodes at full resolution on Android, so that zoom shows the detail.
        resizeMethod="scale"
        style={getPhotoSize(item, { width, height })}
      />
    ),
    [width, height],
  );

  const renderArrow = (icon, label, targetIndex) =>
    photos.length > 1 ? (
      <IconButton
        icon={icon}
        label={label}
        variant="media"
        isDisabled={photos[targetIndex] === undefined}
        onPress={() => galleryRef.current.setIndex(targetIndex)}
      />
    ) : null;

  return (
    <MediaFrame
      title={`Photo ${formatInteger(index + 1)} of ${formatInteger(photos.length)}`}
      subtitle={renderSubtitle(photo)}
      footer={
        <>
          <AppText
            variant="label"
            color={colors.onMedia}
            style={styles.centered}
          >
            {photo.fileName}
          </AppText>
          <View style={styles.originRow}>
            {renderArrow('arrow-left', 'Previous photo', index - 1)}
            <AppText
              variant="caption"
              color={colors.onMedia}
              style={[styles.origin, styles.centered]}
            >
              {describeOrigin(photo)}
            </AppText>
            {renderArrow('arrow-right', 'Next photo', index + 1)}
          </View>
          <ButtonRow>
            {getActions(photo).map(action => (
              <Button key={action.label} variant="media" {...action} />
            ))}
          </ButtonRow>
        </>
      }
      areBarsHidden={areBarsHidden}
      onBack={onClose}
    >
      <Gallery
        // Gallery does not clamp its index when `data` shrinks.
        key={photos.length}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        keyExtractor={item => item.id ?? item.fileName}
        renderItem={renderPhoto}
        onTap={toggleBars}
        onIndexChange={setRequestedIndex}
      />
    </MediaFrame>
  );
};

const styles = StyleSheet.create({
  originRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  origin: { flex: 1 },
  centered: { textAlign: 'center' },
});

export default PhotoPager;
