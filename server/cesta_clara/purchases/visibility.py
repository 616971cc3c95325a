"""The one rule for which purchases a user may see. Every query that reveals one applies it."""

from sqlalchemy import bindparam

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.purchases.models import Purchase

IS_VISIBLE_PURCHASE = Purchase.user_id == bindparam("user")


def build_visibility_parameters(user: CurrentUser) -> dict[str, object]:
    """Return the parameters of `IS_VISIBLE_PURCHASE`."""
    return {"user": user.id}
