from apiflask import APIBlueprint

from cesta_clara.auth.guard import public
from cesta_clara.reference_prices.queries import read_reference_prices
from cesta_clara.reference_prices.schemas import ReferencePriceQuery, ReferencePrices

blueprint = APIBlueprint("reference_prices", __name__)


@blueprint.get("/reference-prices")
@public
@blueprint.input(ReferencePriceQuery, location="query", arg_name="query")
@blueprint.output(ReferencePrices)
def get_reference_prices(query: ReferencePriceQuery) -> ReferencePrices:
    """Read a product's median price at each store where three or more shoppers bought it."""
    return read_reference_prices(query.barcode)
