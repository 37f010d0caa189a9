import { isNumber } from './Cells';
import { toggleSign } from './ValueEntry';

export const BACKSPACE_KEY = 'backspace';
export const DECIMAL_KEY = '.';
export const MINUS_KEY = '-';

const appendDecimalMark = text => {
  if (text.includes(DECIMAL_KEY)) {
    return text;
  }
  return /\d/.test(text) ? `${text}.` : `${text}0.`;
};

/**
 * Returns a number cell's `value` after `key`. Unless `isTyping`, a key starts
 * a new value, except that backspace shortens a stored number.
 */
export const applyKeypadKey = (column, { value, isTyping }, key) => {
  const text = isTyping ? value : '';
  switch (key) {
    case BACKSPACE_KEY:
      return isTyping || isNumber(value) ? value.trim().slice(0, -1) : '';
    case DECIMAL_KEY:
      return appendDecimalMark(text);
    case MINUS_KEY:
      return toggleSign(column, text);
    default:
      return text + key;
  }
};
