import RadioCard from '../../../Controls/RadioCard';
import RadioGroup from '../../../Controls/RadioGroup';
import { EXPORT_KINDS } from '../ExportKinds';

const KindSection = ({ description, kind, onChange }) => (
  <RadioGroup label="Format" isLabelHidden>
    {Object.entries(EXPORT_KINDS).map(([value, { title, icon, getHint }]) => (
      <RadioCard
        key={value}
        title={title}
        hint={getHint(description)}
        icon={icon}
        isSelected={value === kind}
        onPress={() => onChange(value)}
      />
    ))}
  </RadioGroup>
);

export default KindSection;
