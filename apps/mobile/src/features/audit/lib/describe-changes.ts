import type { TFunction } from 'i18next';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { AuditChange, AuditEntry } from '@/shared/api';
import type { Formatters } from '@/shared/i18n';

import { FIELD_KINDS, type FieldKind, isAuditedField, REDUNDANT_FIELDS } from './field-kinds';

const COORDINATE_DECIMALS = 5;
const FIELD_ORDER = Object.keys(FIELD_KINDS);

type LocaleContext = { t: TFunction<'audit'>; format: Formatters };

/** `before` is null when the field had no value, as in a new record. */
export type DescribedChange = {
  field: string;
  label: string;
  before: string | null;
  after: string;
};

/** Turns a code that has no translation, such as `stayEnded`, into "Stay ended". */
function humanizeCode(code: string): string {
  const words = code.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function describeText(
  kind: FieldKind,
  text: string,
  currency: string | null,
  locale: LocaleContext,
) {
  const { t, format } = locale;
  const translateCode = (...keyPatterns: string[]) =>
    t(
      keyPatterns.map((pattern) => pattern.replace('*', text)),
      { defaultValue: humanizeCode(text) },
    );
  const describers: Record<FieldKind, () => string> = {
    text: () => text,
    customerName: () => formatCustomerName(text),
    flightNo: () => formatFlightNumber(text),
    money: () => (currency ? format.formatMoney(text, currency) : text),
    day: () => format.formatDay(text),
    month: () => format.formatMonth(text),
    instant: () => format.formatDateTime(text),
    timeOfDay: () => text.slice(0, 'HH:mm'.length),
    hours: () => format.formatDuration(Number(text) * 60),
    coordinate: () => `${Number(text).toFixed(COORDINATE_DECIMALS)}°`,
    choice: () => translateCode('values.*'),
    entity: () => translateCode('entities.*'),
    action: () => translateCode('actions.*'),
    role: () => translateCode('common:roles.*'),
    docType: () => translateCode('common:docTypes.*'),
    verdict: () => translateCode('common:verdicts.*'),
    reason: () => translateCode('desk:reasons.*.title', 'review:flagReasons.*.title'),
  };
  return describers[kind]();
}

function describeValue(
  kind: FieldKind,
  value: AuditChange['after'],
  currency: string | null,
  locale: LocaleContext,
): string {
  if (value === null) return locale.t('none');
  if (typeof value === 'boolean') return locale.t(value ? 'yes' : 'no');
  if (typeof value === 'number' && kind === 'text') return locale.format.formatNumber(value);
  return [value]
    .flat()
    .map((item) => describeText(kind, String(item), currency, locale))
    .join(', ');
}

export function describeChanges(entry: AuditEntry, locale: LocaleContext): DescribedChange[] {
  const replacedCurrency = entry.changes.find(({ field }) => field === 'currency')?.before;
  const oldCurrency = typeof replacedCurrency === 'string' ? replacedCurrency : entry.currency;

  return entry.changes
    .filter(({ field }) => !REDUNDANT_FIELDS.includes(field))
    .sort((first, second) => FIELD_ORDER.indexOf(first.field) - FIELD_ORDER.indexOf(second.field))
    .map(({ field, before, after }) => {
      // A newer server may audit a field that this version of the app does not know.
      const kind = isAuditedField(field) ? FIELD_KINDS[field] : 'text';
      return {
        field,
        label: isAuditedField(field) ? locale.t(`fields.${field}`) : humanizeCode(field),
        before: before === null ? null : describeValue(kind, before, oldCurrency, locale),
        after: describeValue(kind, after, entry.currency, locale),
      };
    });
}

/** Returns "0 → 1", or only the new value if there was none before. */
export function formatTransition({ before, after }: DescribedChange): string {
  return before === null ? after : `${before} → ${after}`;
}
