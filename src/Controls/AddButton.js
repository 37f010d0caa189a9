import useStyles from '../Hooks/useStyles';
import IconButton from './IconButton';

/** Floats at its parent's bottom right. Pad lists by `sizes.addButtonClearance`. */
const AddButton = ({ icon = 'plus', ...buttonProps }) => {
  const styles = useStyles(createStyles);

  return (
    <IconButton
      icon={icon}
      variant="filled"
      style={styles.button}
      {...buttonProps}
    />
  );
};

const createStyles = ({ shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    boxShadow: shadows.floating,
  },
});

export default AddButton;
