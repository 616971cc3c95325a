from uuid import UUID

from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.purchases.detail import read_purchase
from cesta_clara.purchases.schemas import Purchase

blueprint = APIBlueprint("purchases", __name__)


@blueprint.get("/purchases/<uuid:purchase_id>")
@blueprint.output(Purchase)
def get_purchase(purchase_id: UUID) -> Purchase:
    """Read one purchase with its items."""
    return read_purchase(get_current_user(), purchase_id)
