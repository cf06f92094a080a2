import { ProfileFields, useProfileForm } from '../components/account/ProfileFields.js';
import { Page } from '../components/layout/Page.js';
import { Button } from '../components/ui/Button.js';
import { SubmitButton } from '../components/ui/SubmitButton.js';
import { Text } from '../components/ui/Text.js';
import { signOut, useUser } from '../stores/sessionStore.js';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  return (
    <Page
      title="Set up your profile"
      subtitle={useUser().email}
      back={false}
      width="form"
      footer={<SubmitButton form={form} label="Save" />}
    >
      <Text color="textSoft" center>
        This is how organizers and fellow travellers will know you.
      </Text>
      <ProfileFields form={form} />
      <Button kind="quiet" compact label="Use another account" onPress={signOut} />
    </Page>
  );
}
