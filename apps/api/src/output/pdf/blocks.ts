import { formatNumber } from '@toeboard/shared';
import type { Content, ContentText, Size, TableCell } from 'pdfmake/interfaces';
import { PRINT_COLORS, TONE_COLORS, type Tone } from '../colors';

// The names of the styles and table layouts refer to `layout.ts`.

interface TableColumn {
  header: string;
  /** Points or a percentage. With `*` or `auto`, one long word can widen the table past the page. */
  width: Size;
}

interface Statistic {
  label: string;
  value: number | string;
  tone?: Tone;
}

export function buildTitle(overline: string, title: string, subtitle: string): Content {
  return [
    { text: overline.toUpperCase(), style: 'overline' },
    { text: title, style: 'title' },
    { text: subtitle, style: 'subtitle' },
  ];
}

export function buildHeading(text: string): Content {
  return { text, style: 'heading' };
}

export function buildCaption(text: string): Content {
  return { text, style: 'caption' };
}

/** A name with an optional line of detail under it. */
export function buildLabel(text: string, caption?: string | null): Content {
  return { stack: [{ text, bold: true }, caption ? buildCaption(caption) : []] };
}

export function buildStatusText(text: string, tone: Tone): ContentText {
  return { text, bold: true, color: TONE_COLORS[tone].text };
}

/** A tinted box for a document's conclusion. */
export function buildCallout(title: string, message: string, tone: Tone): Content {
  const { text: color, tint: fillColor } = TONE_COLORS[tone];
  const stack: Content[] = [{ text: title, style: 'calloutTitle', color }, message];
  return {
    layout: 'panel',
    marginBottom: 8,
    table: { widths: ['100%'], body: [[{ stack, fillColor }]] },
  };
}

export function buildStatisticRow(statistics: readonly Statistic[]): Content {
  const cells = statistics.map(({ label, value, tone }) => ({
    fillColor: PRINT_COLORS.surface,
    stack: [
      {
        text: typeof value === 'number' ? formatNumber(value) : value,
        style: 'figure',
        color: tone && value !== 0 ? TONE_COLORS[tone].text : PRINT_COLORS.muted,
      },
      buildCaption(label),
    ],
  }));
  return {
    layout: 'panel',
    marginBottom: 8,
    table: { widths: cells.map(() => '*'), body: [cells] },
  };
}

/** `title` and the column headers repeat on each page, and are never left alone at the end of one. */
export function buildTable(
  title: string,
  columns: readonly TableColumn[],
  rows: readonly Content[][],
): Content {
  const titleRow = columns.map((_, index): TableCell =>
    index === 0 ? { text: title, style: 'tableTitle', colSpan: columns.length } : {},
  );
  const headerRow = columns.map(({ header }) => ({
    text: header.toUpperCase(),
    style: 'overline',
  }));
  return {
    layout: 'rows',
    marginBottom: 8,
    table: {
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ width }) => width),
      body: [titleRow, headerRow, ...rows],
    },
  };
}
