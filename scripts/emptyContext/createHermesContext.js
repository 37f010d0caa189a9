const vm = require('vm');
const { MISSING_MEMBERS, STANDARD_GLOBALS } = require('./hermesBuiltIns');

// The globals that Hermes and React Native add and that non-UI code may use.
// React Native's network and DOM classes are omitted, since the app uses none.
const HOST_GLOBALS = {
  atob,
  btoa,
  clearImmediate,
  clearInterval,
  clearTimeout,
  console,
  queueMicrotask,
  setImmediate,
  setInterval,
  setTimeout,
  TextEncoder,
};
const REACT_NATIVE_SETUP = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  globalThis.process = { env: { NODE_ENV: 'production' } };
  globalThis.navigator = { product: 'ReactNative' };`;
// Hermes gives these two no global name.
const HIDDEN_OWNERS = {
  'Iterator.prototype': '[].values().__proto__.__proto__',
  'TypedArray.prototype': 'Uint8Array.prototype.__proto__',
};
// Without Symbol.species, `subarray` of a Buffer returns a plain Uint8Array.
const SPECIES_REMOVAL = `
  [Array, ArrayBuffer, Promise, RegExp, Uint8Array.__proto__].forEach(
    constructor => delete constructor[Symbol.species],
  );`;

/** Returns a `vm` context with only the built-ins that the phone has. */
exports.createHermesContext = () => {
  const context = vm.createContext();
  const evaluateCode = code => vm.runInContext(code, context);

  for (const [ownerName, memberNames] of Object.entries(MISSING_MEMBERS)) {
    const owner = evaluateCode(HIDDEN_OWNERS[ownerName] ?? ownerName);
    memberNames.forEach(name => delete owner[name]);
  }
  evaluateCode('Object.getOwnPropertyNames(globalThis)')
    .filter(name => !STANDARD_GLOBALS.includes(name))
    .forEach(name => evaluateCode(`delete globalThis.${name}`));
  evaluateCode(SPECIES_REMOVAL);
  evaluateCode(REACT_NATIVE_SETUP);
  return Object.assign(context, HOST_GLOBALS);
};
