import { barcodeOf } from '../../../dev/samples/passes';
import { readScan } from './readScan';

const legsWith = text => readScan({ barcodes: [barcodeOf()], text }, '2026-12-01').legs;

test('the printed text gives a barcode its year and its operator', () => {
  expect(legsWith('Flight TP1363 on 20 Oct 2023, operated by Portugália')).toMatchObject([
    { from: 'LHR', date: '2023-10-20', yearAssumed: false, operatedBy: 'Portugália' },
  ]);
});

test('a printed day that differs from the barcode’s is ignored', () => {
  expect(legsWith('Flight TP1363, 18 Oct 2026')).toMatchObject([{ date: '2026-10-20' }]);
});

test('a connection that only the text names is added', () => {
  expect(legsWith('TP1691 LIS-FNC 20 Oct 2026').map(leg => leg.to)).toEqual(['LIS', 'FNC']);
});

test('the same flight under a partner’s number is not added', () => {
  expect(legsWith('AC6402 LHR-LIS 20 Oct 2026')).toHaveLength(1);
});

test('a barcode that is no pass holds no flight', () => {
  expect(readScan({ barcodes: ['https://example.com'], text: '' }, '2026-12-01')).toBeNull();
});
