import { StyleSheet } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import { SPACING } from '../../../Themes/Metrics';
import {
  describeAuthor,
  describeLocation,
  describeSubject,
  describeValue,
} from './ItemTexts';

const ValueChange = ({ item }) => {
  const oldValue = describeValue(item, 'local');
  const newValue = describeValue(item, 'incoming');
  const author = describeAuthor(item.incoming);

  return (
    <>
      <AppText aria-label={`From ${oldValue} to ${newValue}`}>
        {oldValue} → <AppText style={styles.newValue}>{newValue}</AppText>
      </AppText>
      {author ? <AppText variant="caption">{author}</AppText> : null}
    </>
  );
};

/** An item of the added or the changed list. */
const ChangeItem = ({ item }) => (
  <Card testID="merge-item" style={styles.card}>
    <AppText variant="title">{describeSubject(item)}</AppText>
    <AppText variant="caption">{describeLocation(item)}</AppText>
    {item.incoming ? <ValueChange item={item} /> : null}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: SPACING.sm },
  newValue: { fontWeight: '700' },
});

export default ChangeItem;
