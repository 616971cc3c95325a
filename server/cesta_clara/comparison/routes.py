from apiflask import APIBlueprint
from flask import Response, jsonify

from cesta_clara.auth.guard import get_current_user
from cesta_clara.comparison.schemas import Comparison
from cesta_clara.comparison.service import read_comparison
from cesta_clara.subscriptions.guard import pro_required

blueprint = APIBlueprint("comparison", __name__)


@blueprint.get("/comparison")
@pro_required
@blueprint.output(Comparison)
def get_comparison() -> Response:
    """Compare the latest prices of the list's items across the shopper's stores."""
    # APIFlask would copy the model into dicts first, which is slow for a long list.
    return jsonify(read_comparison(get_current_user()))
