import { createHash } from 'node:crypto';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import type { PracticeAccount } from '../catalog';
import { html, Markup } from './markup';
import { STYLE } from './style';

/** The pages run no script and load nothing. */
export const PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

const STYLE_ELEMENT = new Markup(`<style>${STYLE}</style>`);

const GLYPHS = {
  checking: 'M4 8h15a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V7a2 2 0 0 1 2-2h11v3M16 13.5h.01',
  creditCard: 'M4 6h16a1 1 0 0 1 1 1v10a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1V7a1 1 0 0 1 1-1M3 10h18M7 14.5h3',
  savings: 'M5 5c9 0 14 3 14 9a5 5 0 0 1-5 5C8 19 5 14 5 5M10 10l10 10',
  investment: 'M3 17l6-6 4 4 8-8M15 7h6v6',
  other: 'M3 10l9-6 9 6zM6 13v4M12 13v4M18 13v4M4 20h16',
  done: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3 2',
  back: 'M19 12H5M11 6l-6 6 6 6',
};

export function disc(glyph: keyof typeof GLYPHS, tone: 'plain' | 'good' | 'wary' = 'plain'): Markup {
  return html`<span class="disc ${tone}" aria-hidden="true"
    ><svg viewBox="0 0 24 24"><path d="${GLYPHS[glyph]}" /></svg
  ></span>`;
}

export function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Not real money</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p>Practice bank · Not real money</p>
          </div>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function ending(title: string, icon: Markup, heading: string, words: string): Markup {
  return page(
    title,
    html`<section class="panel ending" role="status">
      ${icon}
      <h2>${heading}</h2>
      <p class="soft">${words}</p>
    </section>`,
  );
}

export const EXPIRED_PAGE = ending(
  'Practice bank',
  disc('clock', 'wary'),
  'This page has expired',
  'Go back to the app and open it again.',
);

export function accountRow({ name, mask, type }: PracticeAccount, trailing?: Markup): Markup {
  return html`<li class="row">
    ${disc(type)}
    <span class="words"><b>${name}</b><span class="soft">${ACCOUNT_TYPE_NAMES[type]} ··${mask}</span></span>
    ${trailing}
  </li>`;
}
