import { Divider as BaseDivider } from '@rneui/base';
import useTheme from '../Hooks/useTheme';

const Divider = () => {
  const { colors } = useTheme();

  return <BaseDivider color={colors.divider} width={1} />;
};

export default Divider;
