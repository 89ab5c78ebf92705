const DETAIL_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';

/** A longer detail may exceed a narrow column, where it would break inside a word. */
const MAX_UNBROKEN_DETAIL_LENGTH = 16;

/** Makes a caption such as "Cow · Fat 6.2" wrap only after a separator, or inside a long detail. */
export function preventBreaksInDetails(text: string): string {
  if (!text.includes(DETAIL_SEPARATOR)) {
    return text;
  }
  return text
    .split(DETAIL_SEPARATOR)
    .map(detail =>
      detail.length > MAX_UNBROKEN_DETAIL_LENGTH ? detail : detail.replace(/ /g, NO_BREAK_SPACE),
    )
    .join(`${NO_BREAK_SPACE}· `);
}
