import type { Locale } from '@triada/domain/i18n/locale';
import { formatInstallReferrer, getInvitePath, inviteCodeSchema } from '@triada/domain/invites/invite-code';
import { getLegalPath, LEGAL_DOCUMENTS } from '@triada/domain/legal/documents';
import type { Config } from '../../config';
import type { ServerContext } from '../../feature';
import { html, type Html } from '../../http/html';
import { getPageLocale, sendPage } from '../../http/html-page';
import type { Router } from '../../http/router';
import { lookUpInviteOwner } from './invite-codes';
import { LANDING_STRINGS } from './strings';

/** The `scheme` in the app's configuration. It opens the app from in-app browsers, which ignore verified links. */
const APP_SCHEME = 'triada';

const COPY_SCRIPT = `
  const copyButton = document.getElementById('copy');
  async function copyCode() {
    await navigator.clipboard.writeText(document.getElementById('code').textContent.trim());
    copyButton.textContent = copyButton.dataset.copiedLabel;
  }
  for (const control of document.querySelectorAll('#copy, .store')) control.addEventListener('click', copyCode);
`;

function renderStoreButtons(
  { PLAY_PACKAGE_NAME, APP_STORE_APP_ID }: Config,
  locale: Locale,
  code?: string,
): Html[] {
  const strings = LANDING_STRINGS[locale];
  const stores: { url: string; label: string }[] = [];
  if (PLAY_PACKAGE_NAME !== undefined) {
    const query = new URLSearchParams({ id: PLAY_PACKAGE_NAME });
    if (code !== undefined) query.set('referrer', formatInstallReferrer(code));
    stores.push({
      url: `https://play.google.com/store/apps/details?${query.toString()}`,
      label: strings.googlePlay,
    });
  }
  if (APP_STORE_APP_ID !== undefined) {
    stores.push({ url: `https://apps.apple.com/app/id${APP_STORE_APP_ID}`, label: strings.appStore });
  }
  return stores.map(({ url, label }) => html`<a class="button store" href="${url}">${label}</a>`);
}

function renderInvitation(config: Config, locale: Locale, code: string, title: string): Html {
  const strings = LANDING_STRINGS[locale];
  return html`
    <h1>${title}</h1>
    <p class="muted">${strings.description}</p>
    <div class="card centered">
      <span class="muted">${strings.codeLabel}</span>
      <strong id="code" class="code" translate="no">${code}</strong>
      <button id="copy" class="button secondary" aria-live="polite" data-copied-label="${strings.copied}">
        ${strings.copyCode}
      </button>
    </div>
    <h2>${strings.installTitle}</h2>
    <p class="muted">${strings.installHint}</p>
    ${renderStoreButtons(config, locale, code)}
    <a class="button secondary" href="${APP_SCHEME}://${getInvitePath(code)}">${strings.openApp}</a>
    <h2>${strings.privacyTitle}</h2>
    <p class="muted">${strings.privacy}</p>
    <nav>
      <a href="${getLegalPath('privacy')}?lang=${locale}">${LEGAL_DOCUMENTS.privacy[locale].title}</a>
    </nav>
  `;
}

function renderInvalidInvitation(config: Config, locale: Locale): Html {
  const strings = LANDING_STRINGS[locale];
  return html`
    <h1>${strings.invalidTitle}</h1>
    <p class="muted">${strings.invalidDetail}</p>
    ${renderStoreButtons(config, locale)}
  `;
}

/** Serves an invite link to someone who doesn't have the app. */
export function registerLandingPage({ server }: Router, context: ServerContext): void {
  const { config } = context;
  server.get<{ Params: { code: string } }>(getInvitePath(':code'), async (request, reply) => {
    const locale = getPageLocale(request);
    const { formatTitle, description, invalidTitle } = LANDING_STRINGS[locale];
    const code = inviteCodeSchema.safeParse(request.params.code).data;
    const owner = code === undefined ? undefined : await lookUpInviteOwner(context, code, request.ip);
    if (code === undefined || !owner) {
      return sendPage(reply.status(404), {
        locale,
        title: invalidTitle,
        body: renderInvalidInvitation(config, locale),
      });
    }

    const title = formatTitle(owner.name);
    const body = renderInvitation(config, locale, code, title);
    return sendPage(reply, { locale, title, description, body, script: COPY_SCRIPT });
  });
}
