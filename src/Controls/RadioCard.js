import useStyles from '../Hooks/useStyles';
import Card from './Card';
import Icon from './Icon';
import OptionLabel from './OptionLabel';

const RadioCard = ({
  title,
  hint,
  icon,
  isSelected = false,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'primary' : 'neutral';

  return (
    <Card
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={hint}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={28} tone={tone} /> : null}
      <OptionLabel label={title} hint={hint} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={26}
        tone={tone}
      />
    </Card>
  );
};

const createStyles = ({ colors, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
});

export default RadioCard;
