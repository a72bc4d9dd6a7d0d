import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { openTab } from './app';
import { test as base } from './fixtures';

export const test = base.extend({
  /** Creates an ambassador with the options of `createUser`. */
  createSeller: ({ stack, createUser }, provide) =>
    provide(async (options) => {
      const seller = await createUser(options);
      await startPlan(stack.server, seller, 'amb_basic');
      return seller;
    }),
});

export async function openBusiness(page, seller) {
  await signIn(page, seller.email);
  await openTab(page, /^(Business|Negocio)$/);
}
