from datetime import date, datetime
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.local_time import (
    EARLIEST_INSTANT,
    LATEST_INSTANT,
    add_months,
    format_month,
    get_day_end,
    get_day_start,
    get_local_month,
)
from cesta_clara.database import execute
from cesta_clara.history.cursor import FIRST_PAGE_CURSOR, PageCursor, format_cursor
from cesta_clara.history.queries import CATEGORY_STATEMENTS, PURCHASE_STATEMENTS, HistoryStatements
from cesta_clara.history.schemas import HistoryMonth, HistoryPage, HistoryPurchase, HistoryQuery
from cesta_clara.purchases.visibility import build_visibility_parameters


def read_history(user: CurrentUser, query: HistoryQuery) -> HistoryPage:
    filters = {**build_visibility_parameters(user), **_build_filter_parameters(query)}
    statements = CATEGORY_STATEMENTS if query.category else PURCHASE_STATEMENTS
    cursor = query.cursor or FIRST_PAGE_CURSOR
    page_parameters = {
        "cursor_time": cursor.purchased_at,
        "cursor_id": cursor.purchase_id,
        # The extra row shows whether another page follows.
        "row_limit": query.limit + 1,
    }
    page = execute(statements.select_page, {**filters, **page_parameters}).one()

    rows = page.purchases[: query.limit]
    months = [
        get_local_month(datetime.fromisoformat(row["purchased_at"]), query.time_zone)
        for row in rows
    ]
    purchases = [
        HistoryPurchase.model_validate({**row, "month": format_month(month)})
        for row, month in zip(rows, months, strict=True)
    ]
    has_next_page = len(page.purchases) > query.limit
    return HistoryPage(
        purchases=purchases,
        months=_read_month_totals(statements, sorted(set(months)), filters, query.time_zone),
        hidden_count=page.hidden_count,
        next_cursor=_format_next_cursor(purchases[-1]) if has_next_page else None,
    )


def _build_filter_parameters(query: HistoryQuery) -> dict[str, Any]:
    zone = query.time_zone
    return {
        "stores": query.store_ids or None,
        "category": query.category,
        "start": get_day_start(query.first_day, zone) if query.first_day else EARLIEST_INSTANT,
        "end": get_day_end(query.last_day, zone) if query.last_day else LATEST_INSTANT,
        "min_total": query.min_total or Decimal(0),
        "max_total": Decimal("Infinity") if query.max_total is None else query.max_total,
    }


def _format_next_cursor(last_purchase: HistoryPurchase) -> str:
    return format_cursor(PageCursor(last_purchase.purchased_at, last_purchase.id))


def _read_month_totals(
    statements: HistoryStatements, months: list[date], filters: dict[str, Any], time_zone: ZoneInfo
) -> list[HistoryMonth]:
    """Sum whole months, since the first and last ones can continue on other pages."""
    if not months:
        return []
    month_starts = [get_day_start(month, time_zone) for month in months]
    range_parameters = {
        "month_starts": month_starts,
        "start": max(filters["start"], month_starts[0]),
        "end": min(filters["end"], get_day_start(add_months(months[-1], 1), time_zone)),
    }
    return [
        HistoryMonth(
            month=format_month(months[row.month_number - 1]),
            total=row.total,
            purchase_count=row.purchase_count,
        )
        for row in execute(statements.select_month_totals, {**filters, **range_parameters})
    ]
