/** Adds a photo to a multipart body. React Native streams the file behind the address. */
export function appendPhoto(form: FormData, field: string, uri: string): void {
  form.append(field, { uri, type: 'image/jpeg', name: 'photo.jpg' });
}
