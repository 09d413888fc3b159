from functools import cache
from zoneinfo import ZoneInfo


@cache
def get_zone(timezone: str) -> ZoneInfo:
    """`ZoneInfo` keeps only eight zones, and reads any other from disk on each call."""
    return ZoneInfo(timezone)
