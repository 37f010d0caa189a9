// Hermes has no TextDecoder or Buffer. Bytes are held as binary strings (one
// character per byte), which the engine converts natively.

/** Strict: throws URIError when `binary` is not valid UTF-8. */
export const decodeUtf8 = binary => decodeURIComponent(escape(binary));

/** An unpaired surrogate in `text` is encoded as U+FFFD. */
export const encodeUtf8 = text =>
  unescape(encodeURIComponent(replaceUnpairedSurrogates(text)));

const replaceUnpairedSurrogates = text =>
  text.replace(/[\ud800-\udfff]+/g, surrogates =>
    surrogates.replace(/[\ud800-\udbff][\udc00-\udfff]|[^]/g, unit =>
      unit.length === 2 ? unit : '\ufffd',
    ),
  );
