/** Lists the stand-in's `scheduled` or `shown` notifications. Use it with `expect.poll`. */
export async function listNotifications(page, status) {
  const state = await page.evaluate(() => JSON.parse(localStorage.getItem('notifications') ?? '{}'));
  return state[status] ?? [];
}

async function runInDevPanel(page, action) {
  const panel = page.getByRole('complementary', { name: 'Development panel' });
  const toggleButton = panel.getByRole('button', { name: 'dev', exact: true });
  await toggleButton.click();
  await action(panel);
  await toggleButton.click();
}

/** Sets the permission to `granted`, `denied` or `requestable`, as the phone's settings would. */
export function setNotificationPermission(page, permission) {
  return runInDevPanel(page, (panel) => panel.getByLabel('Notification permission').selectOption(permission));
}

export function tapNotification(page, text) {
  return runInDevPanel(page, (panel) => panel.getByRole('button', { name: text }).first().click());
}
