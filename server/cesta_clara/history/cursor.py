"""The position after which a page of history starts."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import PlainValidator, WithJsonSchema

from cesta_clara.common.local_time import LATEST_INSTANT

_CURSOR_PATTERN = r"^(-?[0-9]{1,16})_([0-9a-f]{32})$"
_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True, slots=True)
class PageCursor:
    """Holds the sort key itself, so it stays valid if that purchase is deleted."""

    purchased_at: datetime
    purchase_id: UUID


FIRST_PAGE_CURSOR = PageCursor(LATEST_INSTANT, UUID(int=0))


def format_cursor(cursor: PageCursor) -> str:
    return f"{(cursor.purchased_at - _EPOCH) // _MICROSECOND}_{cursor.purchase_id.hex}"


def parse_cursor(text: object) -> PageCursor:
    match = re.fullmatch(_CURSOR_PATTERN, str(text))
    if match is None:
        raise ValueError("value must be the nextCursor of an earlier page")
    return PageCursor(_EPOCH + int(match[1]) * _MICROSECOND, UUID(match[2]))


CursorInput = Annotated[
    PageCursor,
    PlainValidator(parse_cursor),
    WithJsonSchema({"type": "string", "pattern": _CURSOR_PATTERN}),
]
