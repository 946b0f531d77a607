import { createRequire } from 'node:module';
import PdfDocument from 'pdfkit';

// The built-in PDF fonts cover only Windows-1252, and drop letters such as "ễ".
const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const SEMIBOLD_FONT = resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

const COLORS = {
  text: '#0F172A',
  muted: '#5A657C',
  accent: '#4350D6',
  rule: '#D8DCEA',
  fill: '#EEF0FB',
};

const TEXT_STYLES = {
  overline: { font: SEMIBOLD_FONT, size: 10, color: COLORS.accent },
  title: { font: SEMIBOLD_FONT, size: 24, color: COLORS.text },
  heading: { font: SEMIBOLD_FONT, size: 14, color: COLORS.accent },
  strong: { font: SEMIBOLD_FONT, size: 9.5, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 9.5, color: COLORS.text },
  muted: { font: REGULAR_FONT, size: 9.5, color: COLORS.muted },
  footer: { font: REGULAR_FONT, size: 8, color: COLORS.muted },
};
type TextStyle = keyof typeof TEXT_STYLES;

// Lengths are in points, on A4.
const MARGIN = 50;
const BOTTOM_MARGIN = 64;
const CONTENT_WIDTH = 495;
const LABEL_WIDTH = 110;
const CELL_PADDING = 5;
const LINE_GAP = 2;
const FIELD_GAP = 3;
/** The room that a heading needs beneath it, so that it is never the last line of a page. */
const HEADING_CLEARANCE = 120;
const ENTRY_CLEARANCE = 64;

export interface PdfColumn {
  heading: string;
  width: number;
  align?: 'right';
}

/** A field whose value is blank is left out. */
export type PdfField = [label: string, value: string | null | undefined];

/** Lays out a document from top to bottom. Finished pages leave memory through `readOutput`. */
export class PdfWriter {
  private readonly document: PDFKit.PDFDocument;

  constructor(
    info: { Title: string; Author: string; CreationDate: Date },
    private readonly footerText: string,
  ) {
    this.document = new PdfDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
      bufferPages: true,
      font: REGULAR_FONT,
      lang: 'en-AU',
      info,
    });
    this.document.lineGap(LINE_GAP);
  }

  writeText(text: string, style: TextStyle, gapAfter = FIELD_GAP): void {
    this.drawText(text, style, MARGIN, CONTENT_WIDTH);
    this.document.y += gapAfter;
  }

  writeHeading(text: string): void {
    this.document.y += 22;
    this.ensureSpace(HEADING_CLEARANCE);
    this.writeText(text, 'heading');
  }

  /** Starts a record beneath a rule. */
  writeEntryTitle(text: string): void {
    this.document.y += 6;
    this.ensureSpace(ENTRY_CLEARANCE);
    this.drawRule();
    this.document.y += 9;
    this.writeText(text, 'strong', 5);
  }

  /** Writes labels beside their values. A long value flows on to the following pages. */
  writeFields(fields: PdfField[]): void {
    for (const [label, value] of fields) {
      if (!value) continue;
      const labelHeight = this.measureText(label, 'muted', LABEL_WIDTH);
      this.ensureSpace(labelHeight);
      const top = this.document.y;
      this.drawText(label, 'muted', MARGIN, LABEL_WIDTH);
      this.document.y = top;
      this.drawText(value, 'body', MARGIN + LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH);
      this.document.y += FIELD_GAP;
    }
  }

  writeTableHeader(columns: PdfColumn[]): void {
    this.drawRow(
      columns,
      columns.map((column) => column.heading),
      'strong',
    );
  }

  /** A row is never split. One that starts a page gets the header above it. */
  writeTableRow(columns: PdfColumn[], cells: string[], style: 'body' | 'strong' = 'body'): void {
    const hasAddedPage = this.ensureSpace(this.measureRow(columns, cells, style));
    if (hasAddedPage) this.writeTableHeader(columns);
    this.drawRow(columns, cells, style);
  }

  /** Returns the bytes produced since the last call. */
  readOutput(): Buffer {
    return (this.document.read() as Buffer | null) ?? Buffer.alloc(0);
  }

  /** Completes the document and returns its remaining bytes. */
  finish(): AsyncIterable<Buffer | string> {
    this.drawFooters();
    this.document.end();
    return this.document;
  }

  private applyStyle(style: TextStyle): PDFKit.PDFDocument {
    const { font, size, color } = TEXT_STYLES[style];
    return this.document.font(font).fontSize(size).fillColor(color);
  }

  private measureText(text: string, style: TextStyle, width: number): number {
    return this.applyStyle(style).heightOfString(text, { width });
  }

  private drawText(
    text: string,
    style: TextStyle,
    x: number,
    width: number,
    align?: 'right',
  ): void {
    // The font has no glyph for a tab or a carriage return.
    const printableText = text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
    this.applyStyle(style).text(printableText, x, this.document.y, { width, align });
  }

  private drawRule(): void {
    const { y } = this.document;
    this.document
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + CONTENT_WIDTH, y)
      .lineWidth(0.5)
      .stroke(COLORS.rule);
  }

  private measureRow(columns: PdfColumn[], cells: string[], style: TextStyle): number {
    const cellHeights = columns.map(({ width }, index) =>
      this.measureText(cells[index] ?? '', style, width - 2 * CELL_PADDING),
    );
    return Math.max(...cellHeights) + 2 * CELL_PADDING - LINE_GAP;
  }

  private drawRow(columns: PdfColumn[], cells: string[], style: TextStyle): void {
    const top = this.document.y;
    const height = this.measureRow(columns, cells, style);
    if (style === 'strong')
      this.document.rect(MARGIN, top, CONTENT_WIDTH, height).fill(COLORS.fill);
    let left = MARGIN;
    columns.forEach(({ width, align }, index) => {
      this.document.y = top + CELL_PADDING;
      this.drawText(
        cells[index] ?? '',
        style,
        left + CELL_PADDING,
        width - 2 * CELL_PADDING,
        align,
      );
      left += width;
    });
    this.document.y = top + height;
    this.drawRule();
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  private ensureSpace(height: number): boolean {
    if (this.document.y + height <= this.document.page.maxY()) return false;
    this.drawFooters();
    this.document.flushPages();
    this.document.addPage();
    return true;
  }

  /** Draws the footer of every page still in memory, including those that flowing text added. */
  private drawFooters(): void {
    const { start, count } = this.document.bufferedPageRange();
    for (let pageIndex = start; pageIndex < start + count; pageIndex += 1) {
      this.document.switchToPage(pageIndex);
      const top = this.document.page.maxY() + 24;
      // An explicit height stops pdfkit from adding a page for text below the bottom margin.
      const line = { height: 12, ellipsis: true };
      this.applyStyle('footer')
        .text(this.footerText, MARGIN, top, { ...line, width: CONTENT_WIDTH - 60 })
        .text(`Page ${pageIndex + 1}`, MARGIN, top, {
          ...line,
          width: CONTENT_WIDTH,
          align: 'right',
        });
    }
  }
}
