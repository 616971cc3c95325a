from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.local_time import add_months, format_month, get_day_start, get_local_month
from cesta_clara.database import execute
from cesta_clara.purchases.visibility import build_visibility_parameters
from cesta_clara.summary.queries import SELECT_SUMMARY
from cesta_clara.summary.schemas import MonthSpending, Summary

MONTH_COUNT = 12

_NO_SPENDING = {"total": "0.00", "purchase_count": 0}


def read_summary(user: CurrentUser, time_zone: ZoneInfo) -> Summary:
    next_month = add_months(get_local_month(get_current_time(), time_zone), 1)
    first_days = [add_months(next_month, offset) for offset in range(-MONTH_COUNT, 0)]
    month_starts = [get_day_start(first_day, time_zone) for first_day in first_days]
    period = {"start": month_starts[0], "end": get_day_start(next_month, time_zone)}
    row = execute(
        SELECT_SUMMARY,
        {**build_visibility_parameters(user), **period, "month_starts": month_starts},
    ).one()

    spending_by_number = {month["month_number"]: month for month in row.months}
    months = [
        _build_month(first_day, spending_by_number.get(number, _NO_SPENDING))
        for number, first_day in enumerate(first_days, start=1)
    ]
    return Summary.model_validate(
        {
            "first_day": months[0].first_day,
            "last_day": months[-1].last_day,
            "total": sum(month.total for month in months),
            "purchase_count": sum(month.purchase_count for month in months),
            "months": months,
            "categories": row.categories,
            "stores": row.stores,
        }
    )


def _build_month(first_day: date, spending: dict[str, Any]) -> MonthSpending:
    last_day = add_months(first_day, 1) - timedelta(days=1)
    return MonthSpending.model_validate(
        {**spending, "month": format_month(first_day), "first_day": first_day, "last_day": last_day}
    )
