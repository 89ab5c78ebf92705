// Globals that Hermes and React Native provide on a phone, and the command-line engine lacks.

class Utf8Encoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), byte => byte.charCodeAt(0));
  }
}

/** As much of Intl.NumberFormat as the plural rules polyfill calls. */
class PlainNumberFormat {
  format(value: number): string {
    return String(value);
  }
}

Object.assign(globalThis, {
  TextEncoder: Utf8Encoder,
  Intl: { NumberFormat: PlainNumberFormat },
  // read-excel-file only checks its input against this class.
  Blob: class {},
});
