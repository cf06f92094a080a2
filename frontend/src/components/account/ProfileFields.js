import { profileSchema } from '@rally-roadbook/domain/accounts.js';
import { useWatch } from 'react-hook-form';
import { useSavingForm } from '../../hooks/useSavingForm.js';
import { saveProfile, useUser } from '../../stores/sessionStore.js';
import { Avatar } from '../ui/Avatar.js';
import { FormField } from '../ui/FormField.js';
import { chosenPhoto, PhotoField, photoValue, savePhoto } from '../ui/PhotoField.js';

const schema = profileSchema.omit({ photoUrl: true }).extend({ photo: chosenPhoto });

export function useProfileForm() {
  const { displayName, phone, photoUrl } = useUser();
  return useSavingForm({
    schema,
    defaultValues: {
      displayName: displayName ?? '',
      phone: phone ?? '',
      photo: photoValue(photoUrl),
    },
    async save({ photo, ...fields }) {
      await saveProfile({ ...fields, photoUrl: await savePhoto(photo) });
    },
  });
}

export function ProfileFields({ form: { control, submit } }) {
  const name = useWatch({ control, name: 'displayName' });
  const preview = (photo) => (
    <Avatar
      name={name}
      photoUrl={photo?.url}
      uri={photo?.uri}
      size={96}
      style={{ alignSelf: 'center' }}
    />
  );
  return (
    <>
      <FormField control={control} name="photo" as={PhotoField} noun="photo" preview={preview} />
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        hint="Optional. Only the organizers and admins of your rallies see it."
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
    </>
  );
}
