from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase
from dev.seeds.accounts import apply_operations, create_account
from dev.seeds.logins import seed_test_logins
from tests.support.phone import sign_in_phone


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


def list_purchase_ages(user_id):
    times = execute(select(Purchase.purchased_at).where(Purchase.user_id == user_id)).scalars()
    return [datetime.now(UTC) - time for time in times]


@pytest.mark.usefixtures("app_context")
def test_free_preset_has_three_purchases_outside_the_free_window():
    ages = list_purchase_ages(create_account("shopper@example.com", "free"))

    assert (len(ages), sum(age > timedelta(days=90) for age in ages)) == (11, 3)


@pytest.mark.usefixtures("app_context")
def test_pro_preset_spans_two_years():
    ages = list_purchase_ages(create_account("shopper@example.com", "pro"))

    assert timedelta(days=720) < max(ages) < timedelta(days=732)


def test_pro_login_has_a_subscription_and_four_stores(app):
    with app.app_context():
        seed_test_logins()

    snapshot = sign_in_phone(app, "pro@example.com").read_snapshot()

    assert datetime.fromisoformat(snapshot["user"]["proExpiresAt"]) > datetime.now(UTC)
    assert len(snapshot["stores"]) == 4


@pytest.mark.usefixtures("app_context")
def test_seeding_again_adds_nothing():
    count_purchases = select(func.count()).select_from(Purchase)
    seed_test_logins()
    purchase_count = execute(count_purchases).scalar_one()

    seed_test_logins()

    assert execute(count_purchases).scalar_one() == purchase_count


@pytest.mark.usefixtures("app_context")
def test_rejected_seed_operation_raises():
    user_id = create_account("shopper@example.com", "empty")

    with pytest.raises(ValueError, match="invalid_operation"):
        apply_operations(user_id, [{"type": "renameList"}])


def test_release_app_has_no_seed_route(client):
    assert client.post("/dev/accounts", json={"email": "shopper@example.com"}).status_code == 404
