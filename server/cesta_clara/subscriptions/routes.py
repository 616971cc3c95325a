from apiflask import APIBlueprint

from cesta_clara.auth.guard import get_current_user
from cesta_clara.database import commit_transaction
from cesta_clara.subscriptions.schemas import ProStatus, SubscriptionRequest
from cesta_clara.subscriptions.service import link_subscription

blueprint = APIBlueprint("subscriptions", __name__)


@blueprint.put("/subscription")
@blueprint.input(SubscriptionRequest, arg_name="body")
@blueprint.output(ProStatus)
def put_subscription(body: SubscriptionRequest) -> ProStatus:
    """Verify a purchase token and link its subscription to the user."""
    expires_at = link_subscription(get_current_user().id, body.purchase_token)
    commit_transaction()
    return ProStatus(pro_expires_at=expires_at)
