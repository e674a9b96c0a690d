/** Downloads a PNG, given in base64. */
export async function sharePicture(
  base64: string,
  fileName: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = fileName;
  link.click();
}
