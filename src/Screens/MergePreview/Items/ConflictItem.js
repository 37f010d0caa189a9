import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import RadioCard from '../../../Controls/RadioCard';
import RadioGroup from '../../../Controls/RadioGroup';
import StatusTag from '../../../Controls/StatusTag';
import { SPACING } from '../../../Themes/Metrics';
import {
  describeAuthor,
  describeConflict,
  describeLocation,
} from './ItemTexts';

/** `choice` is 'local', 'incoming' or null. */
const ConflictItem = ({ item, choice, incomingLabel, onChoose }) => {
  const { subject, explanation, describeChoice } = describeConflict(item);
  const location = describeLocation(item);
  const labelsBySide = { local: 'On this phone', incoming: incomingLabel };

  return (
    <Card
      testID="merge-item"
      tone={choice === null ? 'warning' : undefined}
      style={styles.card}
    >
      <View>
        <View style={styles.header}>
          <AppText variant="title" style={styles.subject}>
            {subject}
          </AppText>
          {choice === null ? (
            <StatusTag
              label="Choose"
              icon="help-circle-outline"
              tone="warning"
            />
          ) : (
            <StatusTag label="Chosen" icon="check" tone="success" />
          )}
        </View>
        <AppText variant="caption">{location}</AppText>
      </View>
      {explanation ? <AppText>{explanation}</AppText> : null}
      <RadioGroup label={`${subject}, ${location}`} isLabelHidden>
        {Object.entries(labelsBySide).map(([side, label]) => (
          <RadioCard
            key={side}
            title={describeChoice(side)}
            aria-label={`${label}: ${describeChoice(side)}`}
            hint={[label, describeAuthor(item[side])]
              .filter(Boolean)
              .join('\n')}
            isSelected={side === choice}
            onPress={() => onChoose(item, side)}
          />
        ))}
      </RadioGroup>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subject: { flex: 1 },
});

export default ConflictItem;
