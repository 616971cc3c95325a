"""Calendar days and months in the phone's time zone.

Boundaries are computed here and passed to SQL as instants, because PostgreSQL may lack a legacy
zone name that a phone reports, and because an instant can use an index.
"""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import PlainValidator, WithJsonSchema

EARLIEST_INSTANT = datetime.min.replace(tzinfo=UTC)
LATEST_INSTANT = datetime.max.replace(tzinfo=UTC)

_get_zone_names = cache(available_timezones)


def _parse_time_zone(name: object) -> ZoneInfo:
    if not isinstance(name, str) or name not in _get_zone_names():
        raise ValueError('value must be an IANA time zone name such as "America/Cuiaba"')
    return ZoneInfo(name)


TimeZone = Annotated[
    ZoneInfo,
    PlainValidator(_parse_time_zone),
    WithJsonSchema({"type": "string", "examples": ["America/Cuiaba"]}),
]


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant after `day`."""
    return get_day_start(day + timedelta(days=1), time_zone)


def get_local_month(instant: datetime, time_zone: ZoneInfo) -> date:
    """Return the first day of the month in which `instant` falls."""
    return instant.astimezone(time_zone).date().replace(day=1)


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def format_month(month: date) -> str:
    """Return "2027-01" for any day of January 2027."""
    return month.isoformat()[:7]
