import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../Themes/Metrics';
import IconButton from '../IconButton';

/** An IconButton with the height and corners of an input. */
const InputButton = props => (
  <IconButton variant="tonal" style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  button: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADIUS.control,
  },
});

export default InputButton;
