import formBody from '@fastify/formbody';
import { signInEndpoint } from '@triada/domain/accounts/endpoints';
import { hasErrorCode } from '@triada/domain/api/api-error';
import { DELETION_CONSEQUENCES } from '@triada/domain/deletion/consequences';
import { DELETION_PAGE_PATH } from '@triada/domain/deletion/endpoints';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Config } from '../../config';
import type { ServerContext } from '../../feature';
import { html } from '../../http/html';
import { getPageLocale, sendPage } from '../../http/html-page';
import type { Router } from '../../http/router';
import { verifyCredentials } from '../accounts/verify-credentials';
import { deleteAccount } from './delete-account';
import { DELETION_PAGE_STRINGS } from './strings';

const FORM_ERROR_STATUSES = { incompleteForm: 400, invalidCredentials: 400, rateLimited: 429 };
type FormError = keyof typeof FORM_ERROR_STATUSES;

const formSchema = signInEndpoint.input.extend({ confirmation: z.literal('on') });
const typedEmailSchema = z.object({ email: z.string() });

function sendForm(reply: FastifyReply, { SUPPORT_EMAIL }: Config, error?: FormError): FastifyReply {
  const locale = getPageLocale(reply.request);
  const strings = DELETION_PAGE_STRINGS[locale];
  const { data, devices, clients, billing } = DELETION_CONSEQUENCES[locale];
  const typedEmail = typedEmailSchema.safeParse(reply.request.body).data?.email;
  const body = html`
    <h1>${strings.title}</h1>
    ${error && html`<p class="card error" role="alert">${strings[error]}</p>`}
    ${[data, devices, clients, strings.exportHint].map((text) => html`<p>${text}</p>`)}
    <p><strong>${billing}</strong></p>
    <form class="card" method="post">
      <label>
        ${strings.email}
        <input name="email" type="email" autocomplete="username" value="${typedEmail}" required />
      </label>
      <label>
        ${strings.password}
        <input name="password" type="password" autocomplete="current-password" required />
      </label>
      <label class="checkbox"
        ><input name="confirmation" type="checkbox" required />${strings.confirmation}</label
      >
      <button class="button">${strings.submit}</button>
    </form>
    <p class="muted">${strings.forgotPassword} <a href="mailto:${SUPPORT_EMAIL}">${SUPPORT_EMAIL}</a></p>
  `;
  if (error) reply.status(FORM_ERROR_STATUSES[error]);
  return sendPage(reply, { locale, title: strings.title, body });
}

function sendConfirmation(reply: FastifyReply): FastifyReply {
  const locale = getPageLocale(reply.request);
  const title = DELETION_PAGE_STRINGS[locale].deletedTitle;
  const body = html`
    <h1>${title}</h1>
    <p class="card">${DELETION_CONSEQUENCES[locale].billing}</p>
  `;
  return sendPage(reply, { locale, title, body });
}

/** The form carries the password and the page sets no cookie, so it needs no CSRF token. */
export function registerDeletionPage({ server }: Router, context: ServerContext): void {
  const { config } = context;

  // A scope of its own, so that the API's routes accept no form bodies.
  void server.register(async (scope) => {
    await scope.register(formBody);
    scope.get(DELETION_PAGE_PATH, (_request, reply) => sendForm(reply, config));
    scope.post(DELETION_PAGE_PATH, async (request, reply) => {
      const form = formSchema.safeParse(request.body).data;
      if (!form) return sendForm(reply, config, 'incompleteForm');
      try {
        const user = await verifyCredentials(context, form, request.ip);
        if (!user) return await sendForm(reply, config, 'invalidCredentials');
        await deleteAccount(context, user.id);
      } catch (error) {
        if (hasErrorCode(error, 'rate_limited')) return sendForm(reply, config, 'rateLimited');
        throw error;
      }
      return sendConfirmation(reply);
    });
  });
}
