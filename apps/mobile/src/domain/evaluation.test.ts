import data from '../../../../test-data/admission-cases.json';
import { evaluateAdmission } from './evaluation';
import type { AccessDocument, ContractFacts, PriorVisit } from './types';

type Variant = { document: object; contract: object; priorVisit: object };
type AdmissionCase = {
  title: string;
  variant?: string;
  now?: string;
  document?: object;
  party?: object;
  contracts?: object[];
  voucher?: object;
  flight?: object;
  priorVisits?: object[];
  occupancy?: number;
  expected: { reasons: string[] };
};

const { base } = data;
const variants: Record<string, Variant> = data.variants;
const cases: AdmissionCase[] = data.cases;

function evaluateCase(testCase: AdmissionCase) {
  const { contracts = [{}], priorVisits = [], voucher, flight } = testCase;
  const variant = variants[testCase.variant ?? ''];
  return evaluateAdmission(
    { ...base.document, ...variant?.document, ...testCase.document } as AccessDocument,
    { ...base.party, ...testCase.party },
    {
      lounge: base.lounge,
      partners: base.partners,
      contracts: contracts.map(
        (item) => ({ ...base.contract, ...variant?.contract, ...item }) as ContractFacts,
      ),
      voucher: voucher ? { ...base.voucher, ...voucher } : null,
      flight: flight ? { ...base.flight, ...flight } : null,
      priorVisits: priorVisits.map(
        (item) => ({ ...base.priorVisit, ...variant?.priorVisit, ...item }) as PriorVisit,
      ),
      occupancy: testCase.occupancy ?? base.occupancy,
    },
    Date.parse(testCase.now ?? base.now),
  );
}

test.each(cases)('$title', (testCase) => {
  const evaluation = evaluateCase(testCase);

  expect({
    ...evaluation,
    contractId: evaluation.contract?.id ?? null,
    duplicateId: evaluation.duplicate?.id ?? null,
    stayUntil: new Date(evaluation.stayUntil).toISOString().replace('.000', ''),
  }).toMatchObject({
    ...testCase.expected,
    verdict: testCase.expected.reasons.length > 0 ? 'refuse' : 'admit',
  });
});
