import type { ReportReason } from '@triada/domain/community/post';
import sharp from 'sharp';
import { acceptRules, createPost, reportPost, setLike, type PostOptions } from '../server/community';
import { createAccount } from '../server/create-account';
import type { DevServer } from '../server/dev-server';
import { startPlan } from '../store/plans';
import type { DemoAccounts } from './demo-accounts';
import { drawFigure } from './figure-drawing';
import type { PersonaRole } from './personas';

const MS_PER_HOUR = 3_600_000;

const SUNRISE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="0 0 300 300">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FB8DE"/><stop offset="0.6" stop-color="#FFD9A0"/></linearGradient>
  <rect width="300" height="300" fill="url(#sky)"/>
  <circle cx="186" cy="148" r="52" fill="#FFF1D6" opacity="0.45"/>
  <circle cx="186" cy="148" r="32" fill="#FFF6E0"/>
  <path d="M0 170 58 112l44 42 30-20 52 40 56-36 60 38v124H0Z" fill="#8C8FB5"/>
  <path d="M0 196q70-34 150-6t150-12v122H0Z" fill="#6E9F73"/>
  <path d="M0 232q90-30 170-8t130-6v82H0Z" fill="#47805A"/>
  <path d="M84 300q88-48 62-74t12-34q-20 10 8 28t30 80Z" fill="#E8D3AC"/>
  <path d="m44 160 24 76H20Zm214 12 22 72h-44Z" fill="#2C5A43"/>
  <path d="M44 236v12m214-4v12" stroke="#5A4130" stroke-width="5"/>
</svg>`;

const RULE_BREAKING_TEXT = '¡Gana dinero desde tu casa! Mándame mensaje y te digo cómo entrar a mi equipo.';
const REPORTS: [PersonaRole, ReportReason][] = [
  ['member', 'selling'],
  ['client', 'earningsClaim'],
  ['ambassador', 'selling'],
];

interface DemoPost extends PostOptions {
  author: PersonaRole;
  ageHours: number;
  likers: PersonaRole[];
}

/** Oldest first. */
async function buildPosts(): Promise<DemoPost[]> {
  const figure = { pose: 'front', hasLongHair: true } as const;
  const [sunrise, before, after] = await Promise.all([
    sharp(Buffer.from(SUNRISE_SVG)).jpeg().toBuffer(),
    drawFigure({ ...figure, widthFactor: 1.34, shirtColor: '#7C8B9A' }),
    drawFigure({ ...figure, widthFactor: 1, shirtColor: '#D9603B' }),
  ]);
  return [
    {
      author: 'client',
      ageHours: 101.3,
      text: 'Anoté mis gastos hormiga toda la semana. No sabía cuánto se me iba en refrescos.',
      likers: ['ambassador'],
    },
    {
      author: 'member',
      ageHours: 74.6,
      text: 'Thirty days. Laying out my shoes the night before did most of the work.',
      medalCode: 'streak30',
      likers: ['client', 'ambassador'],
    },
    {
      author: 'ambassador',
      ageHours: 29.2,
      text: 'Hoy no tenía ganas de salir a caminar. Qué bueno que salí.',
      images: [sunrise],
      likers: ['client'],
    },
    {
      author: 'ambassador',
      ageHours: 6.4,
      text: 'Otra semana completa, con todo y domingo.',
      medalCode: 'streak7',
      likers: [],
    },
    {
      author: 'client',
      ageHours: 1.7,
      text: 'Tres meses caminando y cenando más temprano. Ya subo las escaleras sin pararme.',
      images: [before, after],
      likers: ['member', 'ambassador'],
    },
  ];
}

/** Gives the feed a few posts, and the moderation queue one. */
export async function seedCommunity(server: DevServer, accounts: DemoAccounts): Promise<void> {
  const { url } = server;
  const ruleBreaker = await createAccount(server, { name: 'Beto Salas' });
  await startPlan(server, ruleBreaker, 'member_monthly');
  for (const author of [ruleBreaker, accounts.member, accounts.client, accounts.ambassador]) {
    await acceptRules(url, author);
  }

  async function backdatePost(postId: string, ageHours: number): Promise<void> {
    const createdAt = new Date(Date.now() - ageHours * MS_PER_HOUR);
    await server.fastify.context.runAsSystem('demo', (tx) =>
      tx.updateTable('posts').set({ created_at: createdAt }).where('id', '=', postId).execute(),
    );
  }

  const reportedPostId = await createPost(url, ruleBreaker, { text: RULE_BREAKING_TEXT });
  await backdatePost(reportedPostId, 110);
  for (const [reporter, reason] of REPORTS) await reportPost(url, accounts[reporter], reportedPostId, reason);

  for (const post of await buildPosts()) {
    const postId = await createPost(url, accounts[post.author], post);
    await backdatePost(postId, post.ageHours);
    for (const liker of post.likers) await setLike(url, accounts[liker], postId);
  }
}
