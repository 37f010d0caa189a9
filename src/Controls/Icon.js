import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import useTheme from '../Hooks/useTheme';

/** A decorative Material Design icon, hidden from screen readers. */
const Icon = ({ name, size, tone, color, style }) => {
  const { colors, sizes, tones } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size ?? sizes.icon}
      color={color ?? tones[tone]?.text ?? colors.text}
      style={style}
    />
  );
};

export default memo(Icon);
