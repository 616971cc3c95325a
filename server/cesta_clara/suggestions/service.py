from sqlalchemy import func, select, true

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.database import execute
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.suggestions.schemas import Suggestions

MAX_SUGGESTIONS = 2000

_LATEST_ITEMS = (
    select(
        ItemOfPurchase.name,
        ItemOfPurchase.description,
        ItemOfPurchase.barcode,
        ItemOfPurchase.unit,
        ItemOfPurchase.category,
        Purchase.purchased_at,
        func.count().over(partition_by=ItemOfPurchase.name_key).label("purchase_count"),
        func.row_number()
        .over(partition_by=ItemOfPurchase.name_key, order_by=Purchase.purchased_at.desc())
        .label("recency_rank"),
    )
    .join_from(Purchase, ItemOfPurchase, true())
    .where(IS_VISIBLE_PURCHASE)
    .subquery()
)
_SELECT_SUGGESTIONS = (
    select(
        _LATEST_ITEMS.c.name,
        _LATEST_ITEMS.c.description,
        _LATEST_ITEMS.c.barcode,
        _LATEST_ITEMS.c.unit,
        _LATEST_ITEMS.c.category,
        _LATEST_ITEMS.c.purchase_count.label("count"),
    )
    .where(_LATEST_ITEMS.c.recency_rank == 1)
    .order_by(_LATEST_ITEMS.c.purchase_count.desc(), _LATEST_ITEMS.c.purchased_at.desc())
    .limit(MAX_SUGGESTIONS)
)


def read_suggestions(user: CurrentUser) -> Suggestions:
    rows = execute(_SELECT_SUGGESTIONS, build_visibility_parameters(user)).mappings().all()
    items = [{**row, "name": _format_name(row["name"], row["description"])} for row in rows]
    return Suggestions.model_validate({"items": items})


def _format_name(name: str, description: str | None) -> str:
    """A printed description loses only its capitals, so it still matches the next receipt."""
    return name.capitalize() if name == description and name.isupper() else name
