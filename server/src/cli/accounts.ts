import type { Profile } from '@cropprice/core/accounts/schemas';
import type { Command } from 'commander';
import { withOperatorApi } from './operator-api';

const put = (path: string, body: object) =>
  withOperatorApi((api) => api.json<Profile>('PUT', path, body));

export function addAccountCommands(program: Command): void {
  const accounts = program.command('accounts').description('name agents and verify buyers');

  accounts
    .command('agent <email>')
    .description('make this address a support agent')
    .option('--revoke', 'take the role away')
    .action(async (email: string, { revoke }: { revoke?: boolean }) => {
      const profile = await put('/operator/agents', { email, granted: !revoke });
      console.log(`${profile.email} is ${revoke ? 'not' : 'now'} an agent.`);
    });

  accounts
    .command('verify <email>')
    .description('give the buyer with this address the verified mark')
    .option('--revoke', 'take the mark away')
    .action(async (email: string, { revoke }: { revoke?: boolean }) => {
      const { buyer } = await put('/operator/verified-buyers', { email, verified: !revoke });
      console.log(`${buyer?.name} is ${revoke ? 'not' : 'now'} verified.`);
    });
}
