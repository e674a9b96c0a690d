import sharp from 'sharp';

/** A JPEG whose colour depends on the seed. It suits both `setFiles` and a multipart field. */
export async function photo(seed = 0) {
  const hue = (seed * 67) % 360;
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${hue}, 45%, 80%)"/>
    <circle cx="400" cy="300" r="170" fill="hsl(${hue}, 55%, 45%)"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(picture)).jpeg().toBuffer();
  return { name: `photo-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}
