/** In a browser, a picked photo's address is a base64 data URL. */
export function appendPhoto(form: FormData, field: string, uri: string): void {
  const bytes = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), byte =>
    byte.charCodeAt(0),
  );
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
}
