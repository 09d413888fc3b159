"""Pure arithmetic of the hourly chart."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class Interval:
    """A half-open range of UTC instants: `start` is included and `end` is not."""

    start: datetime
    end: datetime


@dataclass(frozen=True)
class Stay(Interval):
    party_size: int


def split_into_hours(day: Interval) -> list[Interval]:
    """Split `day` by elapsed time, so a daylight-saving day has 23 or 25 hours."""
    hour_count = ceil((day.end - day.start) / HOUR)
    starts = [day.start + index * HOUR for index in range(hour_count)]
    return [Interval(start, min(start + HOUR, day.end)) for start in starts]


def calculate_peak_occupancies(hours: Sequence[Interval], stays: Iterable[Stay]) -> list[int]:
    """Return the highest simultaneous occupancy of each of the consecutive `hours`."""
    # Changes at one instant are netted, so a party that takes the seats of a
    # leaving party does not create a peak of zero duration.
    changes: Counter[datetime] = Counter()
    for stay in stays:
        if stay.start < stay.end:
            changes[stay.start] += stay.party_size
            changes[stay.end] -= stay.party_size

    pending = sorted(changes, reverse=True)
    occupancy = 0
    peaks = []
    for hour in hours:
        while pending and pending[-1] <= hour.start:
            occupancy += changes[pending.pop()]
        peak = occupancy
        while pending and pending[-1] < hour.end:
            occupancy += changes[pending.pop()]
            peak = max(peak, occupancy)
        peaks.append(peak)
    return peaks
