import { crc32, deflateSync } from 'node:zlib';

const WIDTH_PX = 640;
const HEIGHT_PX = 480;
const TILE_SIZE_PX = 80;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const RGB_COLOR_TYPE = 2;

type Color = [red: number, green: number, blue: number];
type Point = { x: number; y: number };

const FIXED_END = { x: 130, y: 190 };
const LOOSE_END = { x: 500, y: 300 };
const SCREW_HOLES = [
  { x: 516, y: 172 },
  { x: 500, y: 202 },
  { x: 532, y: 202 },
];

function calculateDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

function calculateDistanceToRail(point: Point): number {
  const rail = { x: LOOSE_END.x - FIXED_END.x, y: LOOSE_END.y - FIXED_END.y };
  const dotProduct = (point.x - FIXED_END.x) * rail.x + (point.y - FIXED_END.y) * rail.y;
  const fraction = Math.min(1, Math.max(0, dotProduct / (rail.x ** 2 + rail.y ** 2)));
  return calculateDistance(point, {
    x: FIXED_END.x + fraction * rail.x,
    y: FIXED_END.y + fraction * rail.y,
  });
}

function getPixelColor({ x, y }: Point): Color {
  const isNear = (center: Point, radius: number) => calculateDistance({ x, y }, center) < radius;
  const railDistance = calculateDistanceToRail({ x, y });
  if (railDistance < 17) {
    const gray = 235 - railDistance ** 2 / 2.4;
    return [gray, gray + 3, gray + 8];
  }
  if (isNear(FIXED_END, 40) || isNear(LOOSE_END, 40)) return [150, 156, 165];
  if (SCREW_HOLES.some((hole) => isNear(hole, 6))) return [60, 52, 46];

  const isShadow = calculateDistanceToRail({ x: x - 8, y: y - 22 }) < 19;
  const brightness = (isShadow ? 0.82 : 1) * (1 - (x + y) / 7000);
  const isGrout = x % TILE_SIZE_PX < 4 || y % TILE_SIZE_PX < 4;
  const [red, green, blue]: Color = isGrout ? [244, 244, 238] : [196, 224, 226];
  return [red * brightness, green * brightness, blue * brightness];
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A PNG of a grab rail that has come away from a tiled wall. */
export function drawGrabRailPhoto(): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(WIDTH_PX, 0);
  header.writeUInt32BE(HEIGHT_PX, 4);
  header.set([BIT_DEPTH, RGB_COLOR_TYPE], 8);

  // Each scanline starts with a filter byte, which stays 0 for no filter.
  const scanlineLength = 1 + WIDTH_PX * 3;
  const scanlines = Buffer.alloc(scanlineLength * HEIGHT_PX);
  for (let y = 0; y < HEIGHT_PX; y += 1) {
    for (let x = 0; x < WIDTH_PX; x += 1) {
      scanlines.set(getPixelColor({ x, y }), y * scanlineLength + 1 + x * 3);
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(scanlines, { level: 1 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
