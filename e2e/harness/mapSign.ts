import sharp from 'sharp';

/** A made-up shop sign, four times as wide as it is high, with a red emblem at its left end. */
export async function wideSign() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="400">
    <rect width="1600" height="400" fill="#0000c0"/>
    <rect width="400" height="400" fill="#e00000"/>
    <circle cx="200" cy="200" r="70" fill="#ffd166"/>
    <text x="1000" y="250" font-size="130" font-family="sans-serif" fill="#40e0ff" text-anchor="middle">AL NOOR</text></svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return {name: 'sign.png', mimeType: 'image/png', buffer};
}
