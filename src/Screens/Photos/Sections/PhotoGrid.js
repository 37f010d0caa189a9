import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../../Controls/AppText';
import SectionTitle from '../../../Controls/SectionTitle';
import { SIZES, SPACING } from '../../../Themes/Metrics';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { formatCount } from '../../../Utils/Format';
import PhotoTile from '../Items/PhotoTile';

const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 5;

const isGroup = item => 'photos' in item;
const getItemKey = item => (isGroup(item) ? item.key : item.fileName);
const getItemType = item => (isGroup(item) ? 'group' : 'photo');

const setItemSpan = (layout, item, _index, columnCount) => {
  layout.span = isGroup(item) ? columnCount : 1;
};

const getGroupTitle = ({ tableName, nodeLabel }, showsTable) =>
  formatNodePath([
    ...(showsTable ? [tableName] : []),
    ...(nodeLabel === null ? [] : [nodeLabel]),
  ]) || 'All rows';

const PhotoGrid = ({ groups, showsTable, onOpen }) => {
  const { width } = useWindowDimensions();
  const items = useMemo(
    () => groups.flatMap(group => [group, ...group.photos]),
    [groups],
  );

  const renderItem = ({ item }) =>
    isGroup(item) ? (
      <SectionTitle
        title={getGroupTitle(item, showsTable)}
        trailing={
          <AppText variant="caption">
            {formatCount(item.photos.length, 'photo')}
          </AppText>
        }
        style={styles.title}
      />
    ) : (
      <PhotoTile photo={item} onOpen={onOpen} />
    );

  return (
    <FlashList
      testID="photo-grid"
      data={items}
      numColumns={
        width < SIZES.maxContentWidth ? PHONE_COLUMN_COUNT : TABLET_COLUMN_COUNT
      }
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  title: { padding: SPACING.xs },
});

export default PhotoGrid;
