import { emailSchema } from '@triada/domain/accounts/endpoints';
import { createDatabase } from '../db/database';
import { runAsSystem } from '../db/transactions';
import { grantModeratorRole } from '../features/accounts/grant-moderator';

const email = emailSchema.safeParse(process.argv[2]).data;
if (email === undefined || process.env.DATABASE_URL === undefined) {
  console.error('Usage: DATABASE_URL=postgres://... npm run grant-moderator -- EMAIL');
  process.exit(2);
}

const db = createDatabase(process.env.DATABASE_URL);
const isGranted = await runAsSystem(db, 'grant-moderator', (tx) => grantModeratorRole(tx, email));
await db.destroy();

console.log(isGranted ? `${email} is a moderator.` : `No account with role=member has email=${email}.`);
process.exitCode = isGranted ? 0 : 1;
