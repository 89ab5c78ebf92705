/** Markup that is safe to insert as it is. */
export type Html = { markup: string };

type HtmlValue = Html | string | number | false | null | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. Null and false render nothing. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}

export function renderRow(cells: HtmlValue[]): Html {
  return buildHtml`<tr>${cells.map(cell => buildHtml`<td>${cell}</td>`)}</tr>`;
}

export function renderHeadingRow(cells: HtmlValue[]): Html {
  return buildHtml`<tr>${cells.map(cell => buildHtml`<th>${cell}</th>`)}</tr>`;
}
