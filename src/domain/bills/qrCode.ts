import { encode } from 'uqr';

const QUIET_ZONE_MODULE_COUNT = 3;

/** Scanners need dark modules on white in every theme. */
export const QR_CODE_COLORS = { foreground: '#000000', background: '#FFFFFF' };

/** The dark modules as one SVG path, in a view box of one unit for each module. */
type QrCodeDrawing = { viewBox: string; path: string };

function buildRowPath(modules: boolean[], rowIndex: number): string {
  const darkRuns = modules.map(Number).join('').matchAll(/1+/g);
  return Array.from(darkRuns, run => {
    const width = run[0].length;
    return `M${run.index} ${rowIndex}h${width}v1h-${width}z`;
  }).join('');
}

export function drawQrCode(text: string): QrCodeDrawing {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  return { viewBox: `0 0 ${size} ${size}`, path: data.map(buildRowPath).join('') };
}
