import { createFormatters } from '@/shared/i18n/formatters';
import { createI18n } from '@/shared/i18n/translations';

import { buildStoredContract } from '../testing/fixtures';
import { toContractFormValues } from './contract-defaults';

test('Spanish form values have a decimal comma and no digit grouping', () => {
  const { formatDecimal } = createFormatters('es', createI18n('es').getFixedT('es', 'common'));
  const contract = buildStoredContract({ visitRate: '12500.50', guestFee: '25.00', maxStayH: 2.5 });

  expect(toContractFormValues(contract, formatDecimal)).toMatchObject({
    visitRate: '12500,50',
    guestFee: '25,00',
    maxStayH: '2,5',
  });
});
