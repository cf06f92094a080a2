import { LIMITS } from '../limits.js';

export const accountRefusals = {
  email_taken: [409, 'There is already an account with that email address. Sign in instead.'],
  password_too_common: [400, 'That password is too easy to guess. Try a few unrelated words.'],
  wrong_credentials: [401, 'The email address or the password is not right.'],
  // Not 401, which would sign the person out.
  wrong_password: [403, 'That is not your current password.'],
  no_such_account: [404, 'There is no account with that email address.'],
  owns_rallies: [
    409,
    ({ rallies }) =>
      `You are the organizer of ${rallies.map(({ name }) => `“${name}”`).join(', ')}. ` +
      'Transfer ownership or delete the rally first.',
  ],

  photo_missing: [400, 'Send one photo, as the multipart field "file".'],
  not_a_photo: [400, 'That file is not a photo. Choose a JPEG, PNG or WebP picture.'],
  photo_too_large: [413, `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`],
  photo_too_many_pixels: [413, `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`],
  photo_not_yours: [400, 'That photo is not one of your uploads. Add it again.'],
};
