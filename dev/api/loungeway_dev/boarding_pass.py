from datetime import date


def encode_boarding_pass(
    *,
    passenger_name: str,
    booking_reference: str,
    from_airport: str,
    to_airport: str,
    flight_no: str,
    flight_date: date,
    cabin: str,
    seat: str,
    sequence_number: int,
) -> str:
    """Return the 60 mandatory characters of a one-leg IATA bar-coded boarding pass."""
    carrier, flight_number = flight_no[:2], flight_no[2:]
    return (
        f"M1{passenger_name:<20.20}E{booking_reference:<7}{from_airport}{to_airport}"
        f"{carrier:<3}{flight_number:0>4} {flight_date:%j}{cabin}{seat:0>4}"
        f"{sequence_number:04} 100"
    )
