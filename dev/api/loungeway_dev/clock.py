from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """A clock that runs at real speed from a chosen instant."""

    def __init__(self, start_time: datetime | None = None) -> None:
        self._offset = timedelta(0)
        if start_time is not None:
            self.set_time(start_time)

    def __call__(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)
