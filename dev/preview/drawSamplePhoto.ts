import { LIGHT_PASTELS } from '../../src/theme/colors';
import {
  ILLUSTRATIONS,
  type IllustrationName,
} from '../../src/theme/illustrations';

const WIDTH = 800;
const HEIGHT = 600;
const { pink, peach, mint, sky, lilac } = LIGHT_PASTELS;

const MOTIFS: [
  subject: IllustrationName,
  wallColor: string,
  floorColor: string,
][] = [
  ['teddyBear', peach, pink],
  ['hatchingChick', sky, mint],
  ['balloon', lilac, sky],
  ['babyBottle', mint, peach],
  ['tulip', sky, lilac],
  ['drum', pink, lilac],
  ['books', peach, mint],
];

async function drawMotif([
  subject,
  wallColor,
  floorColor,
]: (typeof MOTIFS)[number]): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const image = new Image();
  image.src = String(ILLUSTRATIONS[subject]);
  await image.decode();

  context.fillStyle = wallColor;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = floorColor;
  context.ellipse(
    WIDTH / 2,
    HEIGHT,
    WIDTH * 0.8,
    HEIGHT * 0.38,
    0,
    0,
    2 * Math.PI,
  );
  context.fill();
  context.drawImage(
    image,
    (WIDTH - image.width) / 2,
    (HEIGHT - image.height) / 2,
  );

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

let drawnPhotos: Promise<Uint8Array[]> | undefined;

/** Returns one of a few drawn JPEG pictures, which stand in for a family's photos. */
export async function drawSamplePhoto(photoIndex: number): Promise<Uint8Array> {
  drawnPhotos ??= Promise.all(MOTIFS.map(drawMotif));
  return (await drawnPhotos)[photoIndex % MOTIFS.length] as Uint8Array;
}
