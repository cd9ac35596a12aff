import type { Command } from 'commander';

export function addPriceCommands(program: Command): void {
  program.command('prices').description('import, export and check market prices');
}
