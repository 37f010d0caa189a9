import RadioCard from '../../../Controls/RadioCard';
import RadioGroup from '../../../Controls/RadioGroup';
import { COLOR_SCHEMES } from '../../../Core/FiberColors';

const HINT_COLOR_COUNT = 4;

const SchemeField = ({ schemeId, onChange }) => (
  <RadioGroup label="Colour scheme">
    {COLOR_SCHEMES.map(({ id, name, colorNames }) => (
      <RadioCard
        key={id}
        title={name}
        hint={`${colorNames.slice(0, HINT_COLOR_COUNT).join(', ')}…`}
        isSelected={id === schemeId}
        onPress={() => onChange(id)}
      />
    ))}
  </RadioGroup>
);

export default SchemeField;
