const WIDTH = 3024;
const HEIGHT = 4032;
const STEM_COUNT = 420;

/** Draws a stand of wheat at the size of a 12-megapixel photo. */
export function drawCropPicture(): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'hsl(205 70% 82%)';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'hsl(100 35% 20%)';
  context.fillRect(0, HEIGHT * 0.36, WIDTH, HEIGHT);

  for (let index = 0; index < STEM_COUNT; index += 1) {
    const proximity = index / STEM_COUNT;
    const x = Math.random() * WIDTH;
    const y = HEIGHT * (0.24 + 0.45 * proximity ** 2 + 0.1 * Math.random());
    const tilt = (Math.random() - 0.5) * 0.4;
    context.lineWidth = 10 + 18 * proximity;
    context.strokeStyle = `hsl(${85 + 20 * Math.random()} 45% ${26 + 18 * proximity}%)`;
    context.beginPath();
    context.moveTo(x, y);
    context.quadraticCurveTo(x - tilt * 900, y + 900, x - tilt * 1100, HEIGHT);
    context.stroke();
    context.fillStyle = `hsl(${52 + 18 * Math.random()} 52% ${48 + 18 * proximity}%)`;
    context.beginPath();
    context.ellipse(x, y, 22 + 28 * proximity, 110 + 150 * proximity, tilt, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
