import { View } from 'react-native';

/**
 * TalkBack announces each change of its content. Text ignores `aria-live`, and
 * view flattening drops it from a View unless `collapsable` is false.
 */
const LiveRegion = viewProps => (
  <View collapsable={false} aria-live="polite" {...viewProps} />
);

export default LiveRegion;
