import type { Localized } from '@triada/domain/i18n/locale';
import { getLegalPath, LEGAL_DOCUMENTS } from '@triada/domain/legal/documents';
import type { FastifyReply } from 'fastify';
import { html } from './html';
import { getPageLocale, sendPage } from './html-page';

type ErrorKind = 'notFound' | 'rateLimited' | 'other';

const ERROR_KINDS_BY_STATUS: Record<number, ErrorKind> = { 404: 'notFound', 429: 'rateLimited' };

const ERROR_PAGE_STRINGS: Localized<Record<ErrorKind, { title: string; detail: string }>> = {
  en: {
    notFound: { title: "This page doesn't exist", detail: 'Check that the link is complete.' },
    rateLimited: { title: 'Too many attempts', detail: 'Wait a few minutes and try again.' },
    other: { title: 'Something went wrong', detail: 'Try again in a few minutes.' },
  },
  es: {
    notFound: { title: 'Esta página no existe', detail: 'Revisa que el enlace esté completo.' },
    rateLimited: { title: 'Demasiados intentos', detail: 'Espera unos minutos y vuelve a intentarlo.' },
    other: { title: 'Algo salió mal', detail: 'Vuelve a intentarlo en unos minutos.' },
  },
};

export function sendErrorPage(reply: FastifyReply, status: number): FastifyReply {
  const locale = getPageLocale(reply.request);
  const { title, detail } = ERROR_PAGE_STRINGS[locale][ERROR_KINDS_BY_STATUS[status] ?? 'other'];
  const body = html`
    <h1>${title}</h1>
    <p class="muted">${detail}</p>
    <a class="button secondary" href="${getLegalPath('support')}?lang=${locale}">
      ${LEGAL_DOCUMENTS.support[locale].title}
    </a>
  `;
  return sendPage(reply.status(status), { locale, title, body });
}
