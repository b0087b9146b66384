import QRCode from 'qrcode';
import sharp from 'sharp';

export const TOKEN = 'q3Zr_8Lm-0aB5xT1vN7kWg';
const EDGE = 360;
const QUIET = 4;

/** A made-up camera's view of the code that the app draws. `lean` is the perspective of a phone tipped back. */
export async function cameraFrame({
  share = 0.55,
  turn = 0,
  lean = 0,
  blur = 0.5,
  ink = 0,
  paper = 255,
  ground = 150,
} = {}) {
  const {modules} = QRCode.create(TOKEN, {errorCorrectionLevel: 'M'});
  const [sin, cos] = [Math.sin, Math.cos].map(of => of((turn * Math.PI) / 180));
  const within = (at, margin) => at >= -margin && at < modules.size + margin;
  const grey = Uint8Array.from({length: EDGE * EDGE}, (_, index) => {
    const [x, y] = [index % EDGE, Math.floor(index / EDGE)].map(
      at => (at / EDGE - 0.5) / share,
    );
    const [row, column] = [y * cos - x * sin, x * cos + y * sin].map(at =>
      Math.floor((at / (1 + lean * y) + 0.5) * modules.size),
    );
    if (!within(row, QUIET) || !within(column, QUIET)) return ground;
    const onCode = within(row, 0) && within(column, 0);
    return onCode && modules.get(row, column) ? ink : paper;
  });
  const pixels = await sharp(grey, {
    raw: {width: EDGE, height: EDGE, channels: 1},
  })
    .blur(blur)
    .jpeg({quality: 60})
    .toBuffer();
  const data = await sharp(pixels).ensureAlpha().raw().toBuffer();
  return {data: new Uint8Array(data), width: EDGE, height: EDGE};
}
