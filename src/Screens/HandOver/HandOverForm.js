import { useState } from 'react';
import Banner from '../../Controls/Banner';
import Button from '../../Controls/Button';
import FormScrollView from '../../Controls/FormScrollView';
import MissingPartsBanner from '../../Controls/MissingPartsBanner';
import RadioCard from '../../Controls/RadioCard';
import RadioGroup from '../../Controls/RadioGroup';
import Screen from '../../Controls/Screen';
import { listChoices } from './HandOverChoices';
import FileWarnings from './Sections/FileWarnings';
import HandOverSummary from './Sections/HandOverSummary';
import useAcceptHandOver from './useAcceptHandOver';

/** `handOver` is the result of `inspectHandOver(directory)`. */
const HandOverForm = ({ handOver, directory, topBarProps }) => {
  const acceptHandOver = useAcceptHandOver(handOver, directory);
  const [choiceIndex, setChoiceIndex] = useState(0);
  const choices = listChoices(handOver);
  const choice = choices[choiceIndex];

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
        <FileWarnings handOver={handOver} />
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
