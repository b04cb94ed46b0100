import {getCommandAccount} from '../auth/users';
import {StartupError} from '../core/errors';
import type {AdminCommand, ServerFeature} from '../core/feature';
import {refreshSubscriptions} from './refreshSubscriptions';
import {registerPlanRoutes} from './routes';
import {getPlan, setOperatorPlan} from './subscriptions';
import {subscriptionsMigration} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    refreshSubscriptions: object;
  }
}

const setPlanCommand: AdminCommand = {
  usage: 'set-plan EMAIL free|premium',
  async runCommand(context, [email = '', plan = '']) {
    if (plan !== 'free' && plan !== 'premium') {
      throw new StartupError(
        `The plan must be free or premium, not "${plan}".`,
      );
    }
    const account = await getCommandAccount(context.db, email);
    await setOperatorPlan(context, account.id, plan);
    return (await getPlan(context, account.id)).plan === plan
      ? `${account.email} is on the ${plan} plan.`
      : `${account.email} stays on the premium plan until their store subscription ends.`;
  },
};

export const plansFeature: ServerFeature = {
  migrations: {'032_subscriptions': subscriptionsMigration},
  commands: {'set-plan': setPlanCommand},
  registerFeature(server, context) {
    registerPlanRoutes(server, context);
    context.jobs.registerJob(
      'refreshSubscriptions',
      () => refreshSubscriptions(context),
      {cron: '11 * * * *', isLongRunning: true},
    );
  },
};
