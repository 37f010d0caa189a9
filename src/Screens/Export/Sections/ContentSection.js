import RadioCard from '../../../Controls/RadioCard';
import RadioGroup from '../../../Controls/RadioGroup';
import { HAND_OVER_CONTENTS, isContentAvailable } from '../HandOverContents';

const ContentSection = ({ description, content, onChange }) => (
  <RadioGroup label="The hand-over holds">
    {Object.entries(HAND_OVER_CONTENTS).map(([value, { title, getHint }]) => (
      <RadioCard
        key={value}
        title={title}
        hint={getHint(description)}
        isSelected={value === content}
        isDisabled={!isContentAvailable(value, description)}
        onPress={() => onChange(value)}
      />
    ))}
  </RadioGroup>
);

export default ContentSection;
