import { useIsFocused } from '@react-navigation/native';
import { formatRelativeTime } from '../Utils/Format';

/** Formats `timestamp` again whenever the screen's focus changes. */
const useRelativeTime = timestamp => {
  useIsFocused();
  return formatRelativeTime(timestamp);
};

export default useRelativeTime;
