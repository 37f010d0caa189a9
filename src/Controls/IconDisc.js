import { StyleSheet, View } from 'react-native';
import useTheme from '../Hooks/useTheme';
import Icon from './Icon';

const ICON_SCALE = 0.55;

const IconDisc = ({ icon, tone = 'primary', size = 40 }) => {
  const { tones } = useTheme();
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tones[tone].tint,
  };

  return (
    <View style={[styles.disc, discStyle]}>
      <Icon name={icon} tone={tone} size={Math.round(size * ICON_SCALE)} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});

export default IconDisc;
