export const photoPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
