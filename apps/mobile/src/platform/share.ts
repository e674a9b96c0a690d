import Share from 'react-native-share';

/** Opens the share sheet on a PNG, given in base64. Closing the sheet is no failure. */
export async function sharePicture(
  base64: string,
  fileName: string,
): Promise<void> {
  await Share.open({
    urls: [`data:image/png;base64,${base64}`],
    filenames: [fileName],
    type: 'image/png',
    useInternalStorage: true,
    failOnCancel: false,
  });
}
