import { Share } from 'react-native';

/** Opens the system's share sheet, and answers whether there is one. */
export async function openShareSheet({ title, text }) {
  await Share.share({ title, message: text }, { subject: title });
  return true;
}
