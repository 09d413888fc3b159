import { useTranslation } from 'react-i18next';

import { formatFlightNumber } from '@/domain/normalization';
import {
  type FlightImportRow,
  useImportFlightsMutation,
  usePreviewFlightImportMutation,
} from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLounge } from '@/store';

import { ImportScreen } from '../components/import-screen';

export function FlightImportScreen() {
  const { t } = useTranslation(['imports', 'flights']);
  const { formatDay, formatTime } = useFormatters();
  const { id: loungeId, airportIata } = useLounge();
  const [previewImport] = usePreviewFlightImportMutation();
  const [importFlights] = useImportFlightsMutation();

  function describeFlight({ flightNo, toAirport, date, gate, status, ...times }: FlightImportRow) {
    const shownTimes = [times.sched, times.estimated].flatMap((time) =>
      time ? formatTime(time) : [],
    );
    return {
      title: joinDetails(formatFlightNumber(flightNo), toAirport),
      subtitle: joinDetails(
        formatDay(date),
        gate && t('flights.gate', { gate }),
        t(`flights:statuses.${status}`),
      ),
      value: shownTimes.join(' → '),
    };
  }

  return (
    <ImportScreen
      subject="flights"
      subtitle={t('flights.subtitle', { airport: airportIata })}
      requiredColumns={['flight', 'date', 'time']}
      optionalColumns={['estimated', 'gate', 'status', 'to', 'from']}
      previewFile={(csvUpload) => previewImport({ loungeId, csvUpload }).unwrap()}
      importFile={(csvUpload) => importFlights({ loungeId, csvUpload }).unwrap()}
      describeRow={describeFlight}
    />
  );
}
