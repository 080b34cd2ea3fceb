import { type Company, companySubscriptionSchema, TRIAL_DAYS } from '@baton/domain';
import { Argument, type Command, InvalidArgumentError } from 'commander';

import { type ServerContext } from '../../context';
import { findCompany } from '../../db/records';
import { toRecord } from '../../db/rows';
import { type Transaction } from '../../db/transaction';
import { type ChargeAnswer } from './localStore';
import {
  answerNextCharge,
  feedStoreEvent,
  overrideSubscription,
  STORE_EVENTS,
  type StoreEvent,
} from './operator';
import { sweepSubscriptions } from './sweep';

type WithContext = (command: (context: ServerContext) => Promise<void>) => Promise<void>;

function printCompany({ id, name, subscriptionStatus, subscriptionExpiresAt }: Company): void {
  // Quoted, so that a name cannot hold a line break or a terminal's control codes.
  console.log([id, subscriptionStatus, subscriptionExpiresAt, JSON.stringify(name)].join('\t'));
}

function parseDays(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) throw new InvalidArgumentError('Give 1 to 9999 days.');
  return Number(text);
}

export function addSubscriptionCommands(program: Command, withContext: WithContext): void {
  const changeCompany = (
    id: string,
    change: (transaction: Transaction) => Promise<Company>,
  ): Promise<void> =>
    withContext(async ({ db, commit }) => {
      if (!(await findCompany(db, id))) {
        throw new Error(`No company has the id ${JSON.stringify(id)}. "companies" lists them.`);
      }
      printCompany(await commit(change));
    });

  program
    .command('companies')
    .description('list every company with its subscription')
    .action(() =>
      withContext(async (context) => {
        await sweepSubscriptions(context);
        const rows = await context.db.selectFrom('companies').selectAll().orderBy('name').execute();
        for (const row of rows) printCompany(toRecord('companies', row));
      }),
    );

  program
    .command('set-subscription <companyId>')
    .description("override a company's subscription, ending any plan it has")
    .addArgument(
      new Argument('<status>').choices(companySubscriptionSchema.shape.subscriptionStatus.options),
    )
    .option('--days <days>', 'how long a trial or active status lasts', parseDays, TRIAL_DAYS)
    .action((id: string, status: Company['subscriptionStatus'], { days }: { days: number }) =>
      changeCompany(id, (transaction) => overrideSubscription(transaction, id, status, days)),
    );

  program
    .command('next-charge <companyId>')
    .description("make the local store decline or hold the company's next purchase")
    .addArgument(new Argument('<answer>').choices(['declined', 'pending']))
    .action((id: string, answer: ChargeAnswer) =>
      changeCompany(id, (transaction) => answerNextCharge(transaction, id, answer)),
    );

  program
    .command('store-event <companyId>')
    .description('feed the local store an event')
    .addArgument(new Argument('<event>').choices(Object.keys(STORE_EVENTS)))
    .action((id: string, event: StoreEvent) =>
      changeCompany(id, (transaction) => feedStoreEvent(transaction, id, event)),
    );
}
