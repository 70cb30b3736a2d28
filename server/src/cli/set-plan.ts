import { setPlan } from '../services/plans';
import { requireAccount } from './find-account';
import { runCommand } from './run-command';

await runCommand(async (db) => {
  const [email, plan] = process.argv.slice(2);
  if (!email || (plan !== 'free' && plan !== 'paid')) {
    throw new Error('Usage: npm run set-plan -- <owner email> <free|paid>');
  }

  const owner = await requireAccount(db, email);
  if (owner.role !== 'admin') throw new Error(`${owner.email} is a ${owner.role}, not an admin`);
  const chain = await setPlan(db, owner.chainId, plan);
  return `The chain "${chain.name}" is now on the ${chain.plan} plan.`;
});
