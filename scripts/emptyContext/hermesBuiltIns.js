// What the phone's JavaScript engine defines, from lib/VM/JSLib and
// lib/InternalJavaScript in facebook/hermes at the tag of `HERMES_VERSION`.
const splitNames = names => names.trim().split(/\s+/);

exports.HERMES_VERSION = '250829098.0.17';

/** The standard globals that Hermes defines. */
exports.STANDARD_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function Infinity
  Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object Promise
  Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray
  WeakMap WeakRef WeakSet decodeURI decodeURIComponent encodeURI
  encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt
  undefined unescape`);

/** Members that Node or Chromium has and Hermes lacks, by their owner. */
exports.MISSING_MEMBERS = {
  Array: ['fromAsync'],
  'Array.prototype': ['toSorted'],
  'ArrayBuffer.prototype': splitNames(`
    detached maxByteLength resizable resize transfer transferToFixedLength`),
  Intl: splitNames(`
    DisplayNames DurationFormat ListFormat Locale PluralRules
    RelativeTimeFormat Segmenter supportedValuesOf`),
  'Iterator.prototype': splitNames(`
    drop every filter find flatMap forEach map reduce some take toArray`),
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  'Map.prototype': ['getOrInsert', 'getOrInsertComputed'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  'RegExp.prototype': ['compile', 'unicodeSets'],
  'TypedArray.prototype': ['toReversed', 'toSorted', 'with'],
  Uint8Array: ['fromBase64', 'fromHex'],
  'Uint8Array.prototype': ['setFromBase64', 'setFromHex', 'toBase64', 'toHex'],
};
