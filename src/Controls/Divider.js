import { Divider as BaseDivider } from '@rneui/base';
import useTheme from '../Hooks/useTheme';

const Divider = ({ style }) => {
  const { colors } = useTheme();

  return <BaseDivider color={colors.divider} width={1} style={style} />;
};

export default Divider;
