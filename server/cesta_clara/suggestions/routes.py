from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.suggestions.schemas import Suggestions
from cesta_clara.suggestions.service import read_suggestions

blueprint = APIBlueprint("suggestions", __name__)


@blueprint.get("/suggestions")
@blueprint.output(Suggestions)
def get_suggestions() -> Suggestions:
    """List the names of the shopper's past items, most often bought first."""
    return read_suggestions(get_current_user())
