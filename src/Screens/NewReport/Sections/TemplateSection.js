import Card from '../../../Controls/Card';
import ListItem from '../../../Controls/ListItem';
import SectionTitle from '../../../Controls/SectionTitle';
import { TEMPLATE_OPTIONS } from '../TemplateOptions';

const TemplateSection = ({ onSelect }) => (
  <>
    <SectionTitle
      title="Start with"
      hint="You can change every column, and add more tables."
    />
    {TEMPLATE_OPTIONS.map(({ value, label, hint, icon }) => (
      <Card key={label} isPadded={false}>
        <ListItem
          title={label}
          subtitle={hint}
          icon={icon}
          hasChevron
          onPress={() => onSelect(value)}
        />
      </Card>
    ))}
  </>
);

export default TemplateSection;
