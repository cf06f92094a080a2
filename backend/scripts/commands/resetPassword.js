import { emailSchema } from '#domain/accounts.js';
import { Refusal } from '#domain/refusal.js';
import { resetPassword } from '../../app/services/accounts/changePassword.js';
import { withExistingDatabase } from '../existingDatabase.js';

export async function run(settings, typedEmail) {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new Refusal('no_such_account');
  const password = await withExistingDatabase(settings, (database) =>
    resetPassword(database, email),
  );
  console.log(`${email} is signed out everywhere. The new password is: ${password}`);
}
