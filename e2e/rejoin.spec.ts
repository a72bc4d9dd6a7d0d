import { signIn } from '@triada/dev/preview/browser';
import { getInviteCode, redeemCode } from '@triada/dev/server/relationships';
import { startPlan } from '@triada/dev/store/plans';
import { clickButton, expectText } from './support/app';
import { test } from './support/fixtures';
import { restartApp } from './support/restart';

test('a removed client comes back with the same code once her coach agrees', async ({
  page: clientPage,
  stack,
  createUser,
  openDevice,
}) => {
  const coach = await createUser({ profile: { name: 'Lupita' } });
  const client = await createUser({ profile: { name: 'Rosa Medina' } });
  await startPlan(stack.server, coach, 'amb_basic');
  const code = await getInviteCode(stack.server, coach);
  await redeemCode(stack.server, client, code);
  await clientPage.request.delete(`/api/v1/clients/${client.account.id}`, {
    headers: { authorization: `Bearer ${coach.accessToken}` },
  });

  await signIn(clientPage, client.account.email);
  await restartApp(clientPage, `/invite/${code}`);
  await expectText(clientPage, 'Ask Lupita to take you back?');
  await clickButton(clientPage, 'Ask to come back');
  await expectText(clientPage, 'Your request was sent');

  const coachPage = await openDevice();
  await signIn(coachPage, coach.account.email);
  await restartApp(coachPage, '/business');
  await clickButton(coachPage, 'Invite a client');
  await expectText(coachPage, 'Rosa Medina wants to come back');
  await clickButton(coachPage, 'Let them come back');
  await expectText(coachPage, 'Tell Rosa Medina to enter your code again');

  await restartApp(clientPage, `/invite/${code}`);
  await clickButton(clientPage, 'Accept the invitation');
  await expectText(clientPage, 'Lupita is now your coach');
});
