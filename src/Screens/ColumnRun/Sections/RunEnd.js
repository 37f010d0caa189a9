import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';
import Icon from '../../../Controls/Icon';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount } from '../../../Utils/Format';
import { goBackIfFocused } from '../../../Utils/Navigation';
import RunCard from '../Items/RunCard';

const RunEnd = ({ snapshot, session }) => {
  const navigation = useNavigation();
  const { blankCount, outOfRangeCount } = snapshot;
  const tone = blankCount + outOfRangeCount === 0 ? 'success' : 'primary';

  return (
    <RunCard testID="run-end" tone={tone} style={styles.card}>
      <View style={styles.summary}>
        <Icon name="flag-checkered" size={36} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            End of the run
          </AppText>
          <AppText>
            {blankCount === 0
              ? 'Every row has a value'
              : `${formatCount(blankCount, 'row')} still empty`}
          </AppText>
          {outOfRangeCount > 0 ? (
            <AppText variant="label" tone="warning">
              {formatCount(outOfRangeCount, 'entry', 'entries')} out of range
            </AppText>
          ) : null}
        </View>
      </View>
      <ButtonRow>
        {blankCount > 0 ? (
          <Button
            label="First missing"
            variant="outlined"
            onPress={session.moveToFirstMissingRow}
          />
        ) : null}
        <Button label="Done" onPress={() => goBackIfFocused(navigation)} />
      </ButtonRow>
    </RunCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

export default RunEnd;
