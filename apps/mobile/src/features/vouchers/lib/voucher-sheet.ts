import escapeHtml from 'escape-html';
import createQrCode from 'qrcode-generator';

import type { Partner } from '@/shared/api';
import { getContrastColor, palettes } from '@/shared/theme';

/** Eight fit on A4 and on US Letter. */
const VOUCHERS_PER_PAGE = 8;
const QR_QUIET_ZONE_MODULES = 4;

export type PrintedVoucher = { code: string; displayCode: string; details: string[] };
type VoucherSheet = {
  partner: Pick<Partner, 'name' | 'colour'>;
  title: string;
  vouchers: readonly PrintedVoucher[];
};

function buildStyles(partnerColour: string): string {
  const { ink, muted, divider } = palettes.light;
  return `
    @page { margin: 10mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body { font: 9pt -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${ink}; }
    section { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 4mm; }
    section + section { page-break-before: always; }
    article { height: 58mm; overflow: hidden; border: 0.3mm solid ${divider}; border-radius: 4mm; }
    h1 { padding: 3.5mm 5mm; font-size: 12pt; overflow: hidden; white-space: nowrap;
      text-overflow: ellipsis; background: ${partnerColour};
      color: ${getContrastColor(partnerColour)}; }
    article > div { display: flex; align-items: center; padding: 3mm 1mm 0 5mm; }
    article > div > div { flex: 1; min-width: 0; }
    h2 { margin-bottom: 2mm; font-size: 13pt; }
    p { margin-top: 1mm; color: ${muted}; }
    svg { width: 32mm; height: 32mm; }
    code { display: block; padding: 0 5mm; font: bold 12pt Menlo, monospace; word-break: break-all; }`;
}

function buildQrSvg(code: string): string {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(code, 'Alphanumeric');
  qrCode.make();
  return qrCode.createSvgTag({ cellSize: 1, margin: QR_QUIET_ZONE_MODULES, scalable: true });
}

function buildVoucherHtml(voucher: PrintedVoucher, { partner, title }: VoucherSheet): string {
  const details = voucher.details.map((detail) => `<p>${escapeHtml(detail)}</p>`).join('');
  return `
    <article>
      <h1>${escapeHtml(partner.name)}</h1>
      <div><div><h2>${escapeHtml(title)}</h2>${details}</div>${buildQrSvg(voucher.code)}</div>
      <code>${escapeHtml(voucher.displayCode)}</code>
    </article>`;
}

/** A printable document of vouchers to cut out. Each QR code holds only the voucher's code. */
export function buildVoucherSheetHtml(sheet: VoucherSheet): string {
  const articles = sheet.vouchers.map((voucher) => buildVoucherHtml(voucher, sheet));
  const pages = Array.from({ length: Math.ceil(articles.length / VOUCHERS_PER_PAGE) }, (_, index) =>
    articles.slice(index * VOUCHERS_PER_PAGE, (index + 1) * VOUCHERS_PER_PAGE).join(''),
  );
  return `<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(sheet.title)}</title>
        <style>${buildStyles(escapeHtml(sheet.partner.colour))}</style>
      </head>
      <body>${pages.map((page) => `<section>${page}</section>`).join('')}</body>
    </html>`;
}
