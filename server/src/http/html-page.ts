import { createHash } from 'node:crypto';
import { APP_NAME, localeSchema, type Locale, type Localized } from '@triada/domain/i18n/locale';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { html, type Html } from './html';
import { PAGE_STYLE } from './page-style';

const LANGUAGE_LINKS: Localized<Html> = {
  es: html`<a href="?lang=en" lang="en">English</a>`,
  en: html`<a href="?lang=es" lang="es">Español</a>`,
};

const LOGO_ARCS = ['body', 'mind', 'money'].map(
  (color, index) =>
    html`<path
      d="M 11 -39 A 41 41 0 0 1 40 10"
      stroke="var(--${color})"
      transform="rotate(${index * 120})"
    />`,
);

const localeQuerySchema = z.object({ lang: localeSchema });

interface Page {
  locale: Locale;
  title: string;
  /** Shown in a messaging app's preview of the link. */
  description?: string;
  body: Html;
  /** Constant JavaScript. It is not escaped, so it must read any variable text from the document. */
  script?: string;
}

/** Returns the `lang` query parameter, or else the browser's first supported language, or else Spanish. */
export function getPageLocale({ query, headers }: FastifyRequest): Locale {
  const browserLanguage = /(?:^|,)\s*(es|en)\b/.exec(headers['accept-language'] ?? '')?.[1];
  return localeQuerySchema.safeParse(query).data?.lang ?? (browserLanguage === 'en' ? 'en' : 'es');
}

function formatSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

function renderPage({ locale, title, description, body, script }: Page): Html {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <meta property="og:title" content="${title}" />
        ${description !== undefined && html`<meta property="og:description" content="${description}" />`}
        ${{ markup: `<style>${PAGE_STYLE}</style>` }}
      </head>
      <body>
        <header>
          <svg
            aria-hidden="true"
            width="28"
            viewBox="-50 -50 100 100"
            fill="none"
            stroke-width="15"
            stroke-linecap="round"
          >
            ${LOGO_ARCS}
          </svg>
          ${APP_NAME} ${LANGUAGE_LINKS[locale]}
        </header>
        <main>${body}</main>
        ${script !== undefined && { markup: `<script>${script}</script>` }}
      </body>
    </html>`;
}

/** Sends a web page whose content security policy allows only its own style and script. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const policy = [
    "default-src 'none'",
    `style-src ${formatSourceHash(PAGE_STYLE)}`,
    `script-src ${page.script === undefined ? "'none'" : formatSourceHash(page.script)}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': policy.join('; '),
      'referrer-policy': 'same-origin',
    })
    .send(renderPage(page).markup);
}
