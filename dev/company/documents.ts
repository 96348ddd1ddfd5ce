import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** A drawn photo of a slip of paper on a desk. */
export function paperPhoto(heading: string, lines: string[]): Promise<Buffer> {
  const rows = lines.map(
    (line, row) => `<text x="400" y="${270 + row * 56}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#7a5c3e"/>
    <g transform="rotate(-2 400 300)" font-family="sans-serif" font-size="32" text-anchor="middle" fill="#222">
      <rect x="110" y="70" width="580" height="460" fill="#faf8f2"/>
      <text x="400" y="160" font-size="42" font-weight="bold">${heading}</text>
      <path d="M160 200h480" stroke="#999" stroke-dasharray="8"/>
      ${rows.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const A5: [number, number] = [420, 595];
const MARGIN = 36;

/** A one-page payslip. The last line is the net pay. */
export async function payslipPdf(
  name: string,
  periodMonth: string,
  lines: [label: string, dinars: number][],
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`Payslip ${periodMonth}`);
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(A5);
  const [width, height] = A5;

  page.drawRectangle({
    y: height - 96,
    width,
    height: 96,
    color: rgb(0.38, 0.76, 0.41),
  });
  page.drawText('Citadel Trading', {
    x: MARGIN,
    y: height - 48,
    size: 22,
    font: bold,
  });
  page.drawText(`Payslip for ${periodMonth}`, {
    x: MARGIN,
    y: height - 72,
    size: 13,
    font: regular,
  });
  page.drawText(name, { x: MARGIN, y: height - 140, size: 16, font: bold });

  lines.forEach(([label, dinars], row) => {
    const font = row === lines.length - 1 ? bold : regular;
    const style = { y: height - 190 - row * 32, size: 13, font };
    const amount = `${dinars.toLocaleString('en')} IQD`;
    const amountWidth = font.widthOfTextAtSize(amount, style.size);
    page.drawText(label, { ...style, x: MARGIN });
    page.drawText(amount, { ...style, x: width - MARGIN - amountWidth });
  });
  return Buffer.from(await pdf.save());
}
