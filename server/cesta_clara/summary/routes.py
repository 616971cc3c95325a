from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.subscriptions.guard import pro_required
from cesta_clara.summary.schemas import Summary, SummaryQuery
from cesta_clara.summary.service import read_summary

blueprint = APIBlueprint("summary", __name__)


@blueprint.get("/summary")
@pro_required
@blueprint.input(SummaryQuery, location="query", arg_name="query")
@blueprint.output(Summary)
def get_summary(query: SummaryQuery) -> Summary:
    """Read the spending of the last 12 months by month, category and store. Requires Pro."""
    return read_summary(get_current_user(), query.time_zone)
