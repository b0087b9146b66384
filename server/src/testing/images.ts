import sharp from 'sharp';

/** A plain PNG. */
export function picture(width = 40, height = 30): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background: '#1976d2'}})
    .png()
    .toBuffer();
}
