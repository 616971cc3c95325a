"""Lets a test seed an account of its own. Only the development entry point registers this."""

from datetime import UTC, datetime, timedelta

from flask import Blueprint, request
from pydantic import AwareDatetime

from cesta_clara.api.schemas import RequestSchema
from cesta_clara.auth.guard import public
from cesta_clara.database import commit_transaction
from cesta_clara.subscriptions.service import set_pro_grant
from dev.seeds.accounts import apply_operations, create_account, find_user_id
from dev.seeds.operations import Fields, build_checkout, build_create_store, build_store
from dev.seeds.presets import Preset

blueprint = Blueprint("seeds", __name__)


class SeedPurchase(RequestSchema):
    days_ago: float = 0
    purchased_at: AwareDatetime | None = None
    store_name: str = "Mercado Central"
    store_city: str | None = "Cuiabá"
    items: tuple[Fields, ...] = ({"name": "Arroz", "pricePaid": "10.00"},)

    def get_purchase_time(self) -> datetime:
        return self.purchased_at or datetime.now(UTC) - timedelta(days=self.days_ago)


class SeedRequest(RequestSchema):
    email: str
    preset: Preset = "empty"
    purchases: tuple[SeedPurchase, ...] = ()
    pro_expires_at: AwareDatetime | None = None


@blueprint.post("/dev/accounts")
@public
def seed_account() -> dict[str, object]:
    """Create the account from `preset` unless it exists, then add the purchases and the expiry."""
    seed = SeedRequest.model_validate_json(request.data)
    user_id = find_user_id(seed.email) or create_account(seed.email, seed.preset)
    purchase_ids = []
    for purchase in seed.purchases:
        store = build_store(purchase.store_name, purchase.store_city)
        checkout = build_checkout(store, purchase.get_purchase_time(), purchase.items)
        apply_operations(user_id, [build_create_store(store), checkout])
        purchase_ids.append(checkout["purchaseId"])
    if "pro_expires_at" in seed.model_fields_set:
        set_pro_grant(user_id, seed.pro_expires_at)
    commit_transaction()
    return {"email": seed.email, "purchaseIds": purchase_ids}
