import sharp from 'sharp';

export function drawBlank(width, height, channels = 3) {
  return sharp({ create: { width, height, channels, background: '#3366cc' } });
}

/** Returns the colour at `x`, `y` of a shaded yellow arc with dark tips, on white. */
function getBananaColour(x, y) {
  const angle = Math.abs(Math.atan2(x - 150, y - 40));
  const offset = Math.hypot(x - 150, y - 40) - 150;
  const halfWidth = Math.min(26, 8 + (0.95 - angle) * 70);
  if (angle > 1.05 || Math.abs(offset) > Math.max(halfWidth, 6)) return [255, 255, 255];
  if (angle > 0.98) return [80, 60, 20];
  const brightness = offset > halfWidth / 3 ? 0.85 : 1 - Math.abs(offset) / 300;
  return [250, 215, 60].map((value) => value * brightness);
}

export function drawBanana() {
  const sideLength = 300;
  const pixels = Array.from({ length: sideLength ** 2 }, (_value, index) =>
    getBananaColour(index % sideLength, Math.floor(index / sideLength)),
  );
  const raw = { width: sideLength, height: sideLength, channels: 3 };
  return sharp(Uint8Array.from(pixels.flat()), { raw });
}
