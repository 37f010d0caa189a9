import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from './ErrorMessages';

const DEFAULT_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 7000;

let hasAction = false;

/** Replaces the current toast. `action` is `{ label, onPress }`. */
export const showToast = ({ title, message, tone = 'success', action }) => {
  hasAction = Boolean(action);
  Toast.show({
    type: 'message',
    text1: title,
    text2: message,
    props: { tone, action },
    visibilityTime:
      action || tone === 'danger' ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
};

export const hideToast = () => Toast.hide();

/** Hides a toast whose button could take a tap meant for what is below it. */
export const hideActionToast = () => {
  if (hasAction) {
    hideToast();
  }
};

export const showErrorToast = error =>
  showToast({ ...describeError(error), tone: 'danger' });

const savedToastListeners = new Set();

/** Returns a function that removes `listener`. */
export const addSavedToastListener = listener => {
  savedToastListeners.add(listener);
  return () => savedToastListeners.delete(listener);
};

/** The focused TopBar draws this toast, so it never replaces an Undo toast. */
export const showSavedToast = () =>
  savedToastListeners.forEach(listener => listener());
