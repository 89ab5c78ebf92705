import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildHtml, type Html } from '../../src/domain/html';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from '../../src/styles/colors';
import { PAGE_TEXTS, type PageErrorCode, type PageLanguage, type PageTexts } from './pageTexts';

const PAGE_CSS = readMarkup('page.css');
const LOGO_SVG = readMarkup('../../assets/logo.svg');
const ICON_PATHS = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
};

/** `phone` is the text that the visitor typed, and may be invalid. */
type FormState = { step: 'phone' | 'code'; phone: string; errorCode?: PageErrorCode };

export type PageState = FormState | { step: 'result'; result: keyof PageTexts['results'] };

function readMarkup(relativePath: string): Html {
  return { markup: readFileSync(path.join(__dirname, relativePath), 'utf8') };
}

function renderColorVariables(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

function renderIcon(name: keyof typeof ICON_PATHS): Html {
  return buildHtml`
    <svg class="icon ${name}" viewBox="0 0 24 24" aria-hidden="true">
      <path d="${ICON_PATHS[name]}"/>
    </svg>`;
}

function renderConsequences(texts: PageTexts): Html {
  return buildHtml`
    <h1>${texts.title}</h1>
    <div class="card">
      <div class="row">
        ${renderIcon('delete')}
        <div><h2>${texts.deletedHeading}</h2><p>${texts.deletedItems}</p></div>
      </div>
      <div class="row">
        ${renderIcon('check')}
        <div><h2>${texts.retainedHeading}</h2><p>${texts.retainedItems}</p></div>
      </div>
    </div>`;
}

function renderField(label: string, inputAttributes: Html, errorMessage = ''): Html {
  return buildHtml`
    <div class="field">
      <label for="input">${label}</label>
      <input id="input" ${inputAttributes} required
        aria-invalid="${String(errorMessage !== '')}" aria-describedby="error">
      <p id="error" role="alert">${errorMessage}</p>
    </div>`;
}

function renderPhoneForm(texts: PageTexts, { phone, errorCode }: FormState): Html {
  const attributes = buildHtml`name="phone" type="tel" autocomplete="tel" value="${phone}"`;
  return buildHtml`
    <form method="post">
      ${renderField(texts.phoneLabel, attributes, errorCode && texts.errors[errorCode])}
      <button>${texts.sendCode}</button>
    </form>`;
}

function renderCodeForm(texts: PageTexts, { phone, errorCode }: FormState): Html {
  const attributes = buildHtml`
    name="otpCode" inputmode="numeric" autocomplete="one-time-code" autofocus`;
  return buildHtml`
    <form method="post">
      <input type="hidden" name="phone" value="${phone}">
      ${renderField(texts.codeLabel(phone), attributes, errorCode && texts.errors[errorCode])}
      <button class="destructive">${texts.deleteAccount}</button>
      <a href="">${texts.restart}</a>
    </form>`;
}

function renderResult({ title, message }: PageTexts['results']['deleted']): Html {
  return buildHtml`
    <div class="card result">${renderIcon('check')}<h1>${title}</h1><p>${message}</p></div>`;
}

function renderContent(texts: PageTexts, state: PageState): Html[] {
  switch (state.step) {
    case 'phone':
      return [renderConsequences(texts), renderPhoneForm(texts, state)];
    case 'code':
      return [renderConsequences(texts), renderCodeForm(texts, state)];
    case 'result':
      return [renderResult(texts.results[state.result])];
  }
}

/** Every URL in the page is relative, so that it works behind a proxy that adds a path prefix. */
export function renderDeletionPage(language: PageLanguage, state: PageState): string {
  const texts = PAGE_TEXTS[language];
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  return buildHtml`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="color-scheme" content="light dark">
        <title>${texts.title} · ${texts.appName}</title>
        <style>
          ${renderColorVariables(LIGHT_COLORS)}
          @media (prefers-color-scheme: dark) { ${renderColorVariables(DARK_COLORS)} }
          ${PAGE_CSS}
        </style>
      </head>
      <body>
        <header>
          ${LOGO_SVG}
          <span class="brand">${texts.appName}</span>
          <a href="?language=${otherLanguage}" lang="${otherLanguage}">
            ${PAGE_TEXTS[otherLanguage].languageName}
          </a>
        </header>
        <main>${renderContent(texts, state)}</main>
      </body>
    </html>`.markup;
}
