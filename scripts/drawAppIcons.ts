/** Renders the PNG files in assets/ from the brand mark. Run with `npx tsx scripts/drawAppIcons.ts`. */
import path from 'node:path';
import sharp from 'sharp';
import { brandMark, PLANE_PATH } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

interface IconSpec {
  fileName: string;
  pixelSize: number;
  background: 'square' | 'rounded' | 'none';
  /** Margin around the mark, in view box units. */
  margin: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', pixelSize: 1024, background: 'square', margin: 0 },
  // Android masks the foreground layer to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, background: 'none', margin: 26 },
  // Android masks the splash image to a circle, which the margin keeps outside the corners.
  { fileName: 'splash-icon.png', pixelSize: 1024, background: 'rounded', margin: 16 },
  { fileName: 'favicon.png', pixelSize: 64, background: 'rounded', margin: 0 },
];

function buildSvg({ pixelSize, background, margin }: IconSpec): string {
  const { size, cornerRadius, arcPath, strokeWidth, dashPattern, planeTransform, origin, destination } =
    brandMark;
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background === 'rounded' ? colors.accent : 'none'}"/>
    <g fill="none" stroke="${colors.page}" stroke-width="${strokeWidth}" stroke-linecap="round">
      <path d="${arcPath}" stroke-dasharray="${dashPattern}"/>
      <circle cx="${origin.cx}" cy="${origin.cy}" r="${origin.r}"/>
    </g>
    <g fill="${colors.page}">
      <circle cx="${destination.cx}" cy="${destination.cy}" r="${destination.r}"/>
      <path d="${PLANE_PATH}" transform="${planeTransform}"/>
    </g>
  </svg>`;
}

async function writeIcon(spec: IconSpec): Promise<void> {
  await sharp(Buffer.from(buildSvg(spec)))
    // The App Store rejects an icon with an alpha channel.
    .flatten(spec.background === 'square' && { background: colors.accent })
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, spec.fileName));
}

void Promise.all(ICON_SPECS.map(writeIcon));
