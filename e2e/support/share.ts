/** Returns `{ text, phone, fileName }` of the latest call to the share stand-in. Use it with `expect.poll`. */
export function getLastShare(page) {
  return page.evaluate(() => JSON.parse(sessionStorage.getItem('shares') ?? '[]')[0]);
}
