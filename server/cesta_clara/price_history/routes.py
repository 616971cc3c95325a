from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.price_history.schemas import PriceHistory, PriceHistoryQuery
from cesta_clara.price_history.service import read_price_history
from cesta_clara.subscriptions.guard import pro_required

blueprint = APIBlueprint("price_history", __name__)


@blueprint.get("/price-history")
@pro_required
@blueprint.input(PriceHistoryQuery, location="query", arg_name="query")
@blueprint.output(PriceHistory)
def get_price_history(query: PriceHistoryQuery) -> PriceHistory:
    """Read what the shopper has paid for one barcode, by store and by month."""
    return read_price_history(get_current_user(), query)
