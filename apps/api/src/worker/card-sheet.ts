import type { Worker } from '@toeboard/contracts';
import { formatCardCode, formatCardNumber, truncateText } from '@toeboard/shared';
import type { Content } from 'pdfmake/interfaces';
import QRCode from 'qrcode';
import { PRINT_COLORS } from '../output/colors';

export interface PrintedCard extends Pick<Worker, 'name' | 'trade' | 'companyName'> {
  cardId: string;
  /** A square JPEG. */
  portrait: Buffer | null;
}

// In points. The size is ISO/IEC 7810 ID-1 (85.6 × 54 mm), which fits standard badge holders.
const CARD_WIDTH = 242.6;
const CARD_HEIGHT = 153;
const PADDING = 12;
const QR_SIZE = 104;
const PORTRAIT_SIZE = 62;
const TEXT_WIDTH = CARD_WIDTH - QR_SIZE - PADDING;
const QR_LEFT = CARD_WIDTH - QR_SIZE - 2;

const COLUMN_COUNT = 2;
const CARDS_PER_PAGE = 8;
const GRID = { left: 40, top: 84, columnGap: 30, rowGap: 20 };

async function buildCard(
  card: PrintedCard,
  organizationName: string,
  indexOnPage: number,
): Promise<Content[]> {
  const left = GRID.left + (indexOnPage % COLUMN_COUNT) * (CARD_WIDTH + GRID.columnGap);
  const top = GRID.top + Math.floor(indexOnPage / COLUMN_COUNT) * (CARD_HEIGHT + GRID.rowGap);
  const positionBlock = (x: number, y: number, width: number, stack: Content[]): Content => ({
    absolutePosition: { x: left + x, y: top + y },
    columns: [{ width, stack, lineHeight: 1 }],
  });
  // Level Q still scans with a quarter of the code scratched or dirty.
  const svg = await QRCode.toString(formatCardCode(card.cardId), {
    type: 'svg',
    errorCorrectionLevel: 'Q',
  });
  const frame = { type: 'rect', x: 0, y: 0, w: CARD_WIDTH } as const;
  const fullWidth = CARD_WIDTH - 2 * PADDING;

  return [
    positionBlock(0, 0, CARD_WIDTH, [
      {
        canvas: [
          { ...frame, h: 22, color: PRINT_COLORS.accent },
          { ...frame, h: CARD_HEIGHT, lineWidth: 0.5, lineColor: PRINT_COLORS.muted },
        ],
      },
    ]),
    positionBlock(PADDING, 5.5, fullWidth, [
      { text: truncateText(organizationName, 34), font: 'Sora', fontSize: 9 },
    ]),
    positionBlock(PADDING, 34, TEXT_WIDTH, [
      card.portrait
        ? {
            image: `data:image/jpeg;base64,${card.portrait.toString('base64')}`,
            width: PORTRAIT_SIZE,
            marginBottom: 5,
          }
        : [],
      {
        text: truncateText(card.name, 44),
        font: 'Sora',
        fontSize: card.name.length > 17 ? 8 : 11,
        marginBottom: 1,
      },
      { text: truncateText(card.companyName, 28), fontSize: 7.5 },
      { text: truncateText(card.trade ?? '', 28), fontSize: 7.5, color: PRINT_COLORS.muted },
    ]),
    positionBlock(QR_LEFT, 24, QR_SIZE, [
      { svg, width: QR_SIZE },
      { text: formatCardNumber(card.cardId), font: 'Mono', fontSize: 9, alignment: 'center' },
    ]),
  ];
}

/** Lays `cards` out in a grid on A4 pages, with outlines to cut along. */
export function buildCardSheet(
  cards: readonly PrintedCard[],
  organizationName: string,
): Promise<Content[]> {
  return Promise.all(
    cards.map(async (card, index): Promise<Content> => {
      const indexOnPage = index % CARDS_PER_PAGE;
      const blocks = await buildCard(card, organizationName, indexOnPage);
      if (indexOnPage > 0) return blocks;
      const text =
        'Print at 100% and cut along the outlines. A card shows who someone is; only a scan shows whether they are cleared.';
      return [
        { text, style: 'caption', marginTop: -10, pageBreak: index > 0 ? 'before' : undefined },
        ...blocks,
      ];
    }),
  );
}
