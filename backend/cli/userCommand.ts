import { type Command, Option } from 'commander';
import { text } from 'node:stream/consumers';

import {
  ROLES,
  type UserChange,
  canonicalEmail,
  newUserSchema,
  userChangeSchema,
} from '@psf/core';

import { readInput } from '../http/validation';
import { randomPassword } from '../users/passwords';
import { addUser, changeUser, listUsers } from '../users/service';
import { withDatabase } from './withDatabase';

interface Options {
  email?: string;
  passwordStdin?: boolean;
}

const passwordOption = () =>
  new Option(
    '--password-stdin',
    'read the password from standard input, instead of printing a random one'
  );

/** A password is never an argument, which other users of the host could read. */
async function withPassword(
  { passwordStdin }: Options,
  save: (password: string) => Promise<void>
) {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomPassword();
  await save(password);
  if (!passwordStdin) console.log(`Password: ${password}`);
}

const changeByEmail = (
  email: string | undefined,
  input: UserChange,
  message: string
) =>
  withDatabase(async (db) => {
    if (!email) throw new Error("Give the user's email.");
    const users = await listUsers(db);
    const user = users.find((each) => each.email === canonicalEmail(email));
    if (!user) throw new Error(`No user has the email ${email}.`);
    await changeUser(db, user.id, readInput(userChangeSchema, input));
    console.log(`${message} ${user.email}`);
  });

export function addUserCommand(program: Command) {
  const user = program.command('user').description('manage who can sign in');
  const commandWithEmail = (name: string, description: string) =>
    user
      .command(`${name} [email]`)
      .description(description)
      .option('--email <email>', 'the same as the argument');

  user
    .command('add')
    .description('add a user')
    .requiredOption('--email <email>')
    .requiredOption('--name <name>')
    .addOption(new Option('--role <role>').choices(ROLES).makeOptionMandatory())
    .addOption(passwordOption())
    .action((options: Options) =>
      withPassword(options, async (password) => {
        const input = readInput(newUserSchema, { ...options, password });
        const { record } = await withDatabase((db) => addUser(db, input), {
          mayCreate: true,
        });
        console.log(`Added ${record.role} ${record.email}`);
      })
    );

  user
    .command('list')
    .description('list every user')
    .action(async () => {
      const users = await withDatabase(listUsers);
      for (const { email, role, active, name } of users) {
        const state = active ? 'active' : 'deactivated';
        console.log([email, role, state, name].join('\t'));
      }
    });

  commandWithEmail('password', 'set a new password, and sign the user out')
    .addOption(passwordOption())
    .action((email: string | undefined, options: Options) =>
      withPassword(options, (password) =>
        changeByEmail(
          email ?? options.email,
          { password },
          'Changed the password of'
        )
      )
    );

  commandWithEmail('activate', 'let a user sign in again').action(
    (email: string | undefined, options: Options) =>
      changeByEmail(email ?? options.email, { active: true }, 'Activated')
  );

  commandWithEmail('deactivate', 'sign a user out, and keep them out').action(
    async (email: string | undefined, options: Options) => {
      await changeByEmail(
        email ?? options.email,
        { active: false },
        'Deactivated'
      );
      console.log(
        'Attempts still on their phone wait until you activate them.'
      );
    }
  );
}
