import { DELETION_PAGE_PATH } from '@triada/domain/deletion/endpoints';
import type { Locale } from '@triada/domain/i18n/locale';
import type { LegalLink, LegalSection, Operator } from '@triada/domain/legal/document';
import { getLegalPath, LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS } from '@triada/domain/legal/documents';
import type { ServerFeature } from '../../feature';
import { html, type Html } from '../../http/html';
import { getPageLocale, sendPage } from '../../http/html-page';
import { DELETION_PAGE_STRINGS } from '../deletion/strings';

function renderLink({ label, url }: LegalLink): Html {
  return html`<a href="${url}">${label}</a>`;
}

function renderSection({ heading, paragraphs, links = [] }: LegalSection): Html {
  return html`
    <h2>${heading}</h2>
    ${[...paragraphs, ...links.map(renderLink)].map((content) => html`<p>${content}</p>`)}
  `;
}

function renderNavigation(locale: Locale): Html {
  const pages = [
    ...LEGAL_DOCUMENT_NAMES.map((name) => ({
      label: LEGAL_DOCUMENTS[name][locale].title,
      path: getLegalPath(name),
    })),
    { label: DELETION_PAGE_STRINGS[locale].title, path: DELETION_PAGE_PATH },
  ];
  const links = pages.map(({ label, path }) => renderLink({ label, url: `${path}?lang=${locale}` }));
  return html`<nav class="card">${links}</nav>`;
}

export const legalFeature: ServerFeature = {
  registerRoutes({ server }, { config }) {
    const operator: Operator = {
      name: config.OPERATOR_NAME,
      address: config.OPERATOR_ADDRESS,
      supportEmail: config.SUPPORT_EMAIL,
    };
    for (const name of LEGAL_DOCUMENT_NAMES) {
      server.get(getLegalPath(name), (request, reply) => {
        const locale = getPageLocale(request);
        const { title, summary, listSections } = LEGAL_DOCUMENTS[name][locale];
        const body = html`
          <h1>${title}</h1>
          <p class="card">${summary}</p>
          ${listSections(operator).map(renderSection)} ${renderNavigation(locale)}
        `;
        return sendPage(reply, { locale, title, description: summary, body });
      });
    }
  },
};
