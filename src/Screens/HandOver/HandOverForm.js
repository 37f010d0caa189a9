import { useState } from 'react';
import Banner from '../../Controls/Banner';
import Button from '../../Controls/Button';
import FormScrollView from '../../Controls/FormScrollView';
import MissingPartsBanner from '../../Controls/MissingPartsBanner';
import RadioCard from '../../Controls/RadioCard';
import RadioGroup from '../../Controls/RadioGroup';
import Screen from '../../Controls/Screen';
import { listChoices } from './HandOverChoices';
import HandOverSummary from './Sections/HandOverSummary';
import useAcceptHandOver from './useAcceptHandOver';

/** `handOver` is the result of `inspectHandOver(directory)`. */
const HandOverForm = ({ handOver, directory, topBarProps }) => {
  const acceptHandOver = useAcceptHandOver(handOver, directory);
  const [choiceIndex, setChoiceIndex] = useState(0);
  const choices = listChoices(handOver);
  const choice = choices[choiceIndex];
  const editedNames = handOver.editedTables.map(({ file }) => file.name);

  return (
    <Screen
      {...topBarProps}
      footer={
        <Button
          label={choice.actionLabel}
          onPress={() => acceptHandOver(choice)}
        />
      }
    >
      <FormScrollView>
        <HandOverSummary handOver={handOver} />
        <MissingPartsBanner missingParts={handOver.missingParts} />
        {editedNames.length > 0 ? (
          <Banner
            tone="warning"
            icon="file-edit-outline"
            title="Edited after export"
            message={`Someone changed ${editedNames.join(', ')}. The hand-over comes in as it was exported, and then you check those edits.`}
          />
        ) : null}
        {choices.length > 1 ? (
          <RadioGroup
            label={
              handOver.isTemplate
                ? 'What is this template for?'
                : 'This job is already on this phone'
            }
          >
            {choices.map(({ title, hint, icon }, index) => (
              <RadioCard
                key={title}
                title={title}
                hint={hint}
                icon={icon}
                isSelected={index === choiceIndex}
                onPress={() => setChoiceIndex(index)}
              />
            ))}
          </RadioGroup>
        ) : (
          <Banner message="This job is new to this phone. Later hand-overs of it can be merged in." />
        )}
      </FormScrollView>
    </Screen>
  );
};

export default HandOverForm;
