"""The one rule for which purchases a user may see. Every query that reveals one applies it."""

from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.local_time import EARLIEST_INSTANT
from cesta_clara.purchases.models import Purchase
from cesta_clara.users.pro import is_pro

FREE_HISTORY_WINDOW = timedelta(days=90)

_IS_OWN_PURCHASE = Purchase.user_id == bindparam("user")
IS_VISIBLE_PURCHASE = and_(_IS_OWN_PURCHASE, Purchase.purchased_at >= bindparam("visible_since"))
IS_HIDDEN_PURCHASE = and_(_IS_OWN_PURCHASE, Purchase.purchased_at < bindparam("visible_since"))


def build_visibility_parameters(user: CurrentUser) -> dict[str, object]:
    """Return the parameters of `IS_VISIBLE_PURCHASE` and `IS_HIDDEN_PURCHASE`."""
    return {"user": user.id, "visible_since": get_visible_since(user.pro_expires_at)}


def get_visible_since(pro_expires_at: datetime | None) -> datetime:
    if is_pro(pro_expires_at):
        return EARLIEST_INSTANT
    return get_current_time() - FREE_HISTORY_WINDOW


def is_outside_window(purchased_at: datetime, pro_expires_at: datetime | None) -> bool:
    return purchased_at < get_visible_since(pro_expires_at)
