import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import StatusTag from '../../../Controls/StatusTag';
import Touchable from '../../../Controls/Touchable';
import { EXISTS_FIELD } from '../../../Core/Fields';
import { splitPhotoNames } from '../../../Core/Photos';
import { isBlank } from '../../../Core/Text';
import { SPACING } from '../../../Themes/Metrics';
import {
  ellipsizeEnd,
  formatCount,
  formatDateTime,
} from '../../../Utils/Format';
import { describeHistoryEntry } from '../../../Utils/HistoryTexts';

const MAX_VALUE_LENGTH = 160;
const MIXED_VALUES_TEXT = '(various)';

const abbreviateValue = (column, text) => {
  const photoNames =
    column?.type === 'photo' ? splitPhotoNames(column, text) : [];
  if (photoNames.length > 0) {
    return formatCount(photoNames.length, 'photo');
  }
  if (isBlank(text)) {
    return '(empty)';
  }
  return ellipsizeEnd(text, MAX_VALUE_LENGTH);
};

/** `entry` is one change, or a group with a `rowCount` above 1. */
const HistoryItem = ({ entry, location, onPress }) => {
  const { title, oldText, newText, method } = describeHistoryEntry(entry);
  const oldValue = entry.hasMixedOldValues
    ? MIXED_VALUES_TEXT
    : abbreviateValue(entry.column, oldText);
  const newValue = entry.hasMixedNewValues
    ? MIXED_VALUES_TEXT
    : abbreviateValue(entry.column, newText);

  return (
    <Touchable testID="history-entry" style={styles.item} onPress={onPress}>
      <View style={styles.heading}>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        <StatusTag
          label={method}
          tone={entry.isMerged ? 'primary' : 'neutral'}
        />
      </View>
      {entry.field === EXISTS_FIELD ? null : (
        <AppText tone="neutral">
          {`${oldValue} → `}
          <AppText style={styles.newValue}>{newValue}</AppText>
        </AppText>
      )}
      {location ? (
        <AppText variant="caption" tone="primary" numberOfLines={4}>
          {location}
        </AppText>
      ) : null}
      <AppText variant="caption">
        {`${entry.crew || 'Unnamed crew'} · ${formatDateTime(entry.createdAt)}`}
      </AppText>
      {entry.rowCount > 1 ? (
        <View style={styles.rowCount}>
          <AppText variant="label" tone="primary">
            {formatCount(entry.rowCount, 'row')}
          </AppText>
          <Icon name="chevron-right" tone="primary" />
        </View>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: { gap: 2, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  rowCount: { flexDirection: 'row', alignItems: 'center' },
  newValue: { fontWeight: '600' },
});

export default HistoryItem;
