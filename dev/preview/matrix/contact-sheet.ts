import { sum } from 'es-toolkit';
import sharp from 'sharp';

const GAP = 16;
const BACKGROUND_COLOR = '#8A8F8B';

export interface Screenshot {
  image: Buffer;
  width: number;
  height: number;
}

/** Writes `rows` to one PNG, as a grid whose columns have the width of the widest screenshot. */
export async function writeContactSheet(rows: Screenshot[][], outputPath: string): Promise<void> {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const columnWidth = GAP + Math.max(...rows.flat().map(({ width }) => width));
  const rowHeights = rows.map((row) => GAP + Math.max(...row.map(({ height }) => height)));
  const overlays = rows.flatMap((row, rowIndex) =>
    row.map(({ image }, columnIndex) => ({
      input: image,
      left: GAP + columnIndex * columnWidth,
      top: GAP + sum(rowHeights.slice(0, rowIndex)),
    })),
  );

  const size = { width: GAP + columnCount * columnWidth, height: GAP + sum(rowHeights) };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(overlays)
    .toFile(outputPath);
}
