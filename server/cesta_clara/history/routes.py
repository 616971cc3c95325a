from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.history.schemas import HistoryPage, HistoryQuery
from cesta_clara.history.service import read_history

blueprint = APIBlueprint("history", __name__)


@blueprint.get("/purchases")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPage)
def list_purchases(query: HistoryQuery) -> HistoryPage:
    """Read one page of purchases, newest first, with the totals of its months."""
    return read_history(get_current_user(), query)
