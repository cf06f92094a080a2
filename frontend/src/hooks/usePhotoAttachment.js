import { useState } from 'react';
import { pickPhoto, uploadPhoto } from '../services/photos.js';

const NEEDS_CONNECTION =
  'A photo needs a connection. Try again later, or remove it and send the text.';

const NOTHING = { photo: null, problem: null };

/**
 * The photo that goes with a text being written: `photo` is `{uri}` once picked, and has its `url`
 * once uploaded. `problem` is `{message, code}`. Whatever goes wrong here leaves the text alone.
 */
export function usePhotoAttachment() {
  const [{ photo, problem }, setState] = useState(NOTHING);
  const setPhoto = (chosen) => setState({ photo: chosen, problem: null });
  const report = ({ offline, message, code }) =>
    setState((state) => ({
      ...state,
      problem: { code, message: offline ? NEEDS_CONNECTION : message },
    }));

  // Nobody waits for it: some browsers never tell that their dialog was cancelled.
  function pick(source) {
    pickPhoto(source).then((picked) => picked && setPhoto({ uri: picked.uri }), report);
  }

  /** Answers with the `photoUrl`, or null without a photo. Throws what it shows as `problem`. */
  async function upload() {
    if (!photo || photo.url) return photo?.url ?? null;
    try {
      const url = await uploadPhoto(photo);
      setPhoto({ ...photo, url });
      return url;
    } catch (error) {
      report(error);
      throw error;
    }
  }

  return { photo, problem, pick, upload, setPhoto, remove: () => setState(NOTHING) };
}
