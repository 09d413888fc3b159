import { buildVoucherSheetHtml } from './voucher-sheet';

const partner = { name: 'Halo', colour: '#4d7c0f' };
const voucher = { code: 'HALO7K2M', displayCode: 'HALO-7K2M', details: ['Valid for 1 visit'] };

test('escapes markup in the partner name', () => {
  const html = buildVoucherSheetHtml({
    partner: { ...partner, name: '<b>Tom & Co</b>' },
    title: 'Lounge voucher',
    vouchers: [voucher],
  });

  expect(html).toContain('<h1>&lt;b&gt;Tom &amp; Co&lt;/b&gt;</h1>');
});

test('the ninth voucher starts a second page', () => {
  const html = buildVoucherSheetHtml({ partner, title: '', vouchers: Array(9).fill(voucher) });

  const pages = html.split('<section>').slice(1);
  expect(pages.map((page) => page.match(/<svg/g)?.length)).toEqual([8, 1]);
});
