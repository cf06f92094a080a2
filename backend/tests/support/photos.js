import sharp from 'sharp';

export const plainImage = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** The body of a `POST /media`. */
export function photoForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), name);
  return form;
}

/** Uploads a small photo and gives its address. */
export async function uploadPhoto(person) {
  const { url } = await person.ok.post('/media', photoForm(await plainImage().jpeg().toBuffer()));
  return url;
}
