from loungeway.core.csv_import.schemas import ImportPreview
from loungeway.flights.schemas import FlightInput


class FlightImportRow(FlightInput):
    """A flight as the import would store it."""


class FlightImportPreview(ImportPreview):
    sample_rows: list[FlightImportRow]
