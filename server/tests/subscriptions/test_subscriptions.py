from datetime import datetime, timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from cesta_clara.subscriptions.verifier import RejectingVerifier
from dev.fake_verifier import UNREACHABLE_TOKEN
from tests.support.concurrency import run_concurrently
from tests.support.history import grant_pro, read_history_totals

PRO_PATHS = ["/summary", "/comparison", "/price-history"]
REPORT_QUERY = {"timeZone": "America/Cuiaba", "barcode": "7890000000000"}


def build_token(days, subscription_id="first"):
    expires_at = get_current_time() + timedelta(days=days)
    return f"fake:{subscription_id}:{int(expires_at.timestamp() * 1000)}"


def put_token(phone, token, **fields):
    return phone.request("PUT", "/subscription", json={"purchaseToken": token, **fields})


def read_remaining_days(phone):
    expires_at = phone.read_snapshot()["user"]["proExpiresAt"]
    return expires_at and round(
        (datetime.fromisoformat(expires_at) - get_current_time()) / timedelta(days=1)
    )


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["pro", *arguments])


def format_day(days):
    return f"{get_current_time() + timedelta(days=days):%Y-%m-%d}"


def test_valid_token_gives_pro_until_its_expiry(phone):
    put_token(phone, build_token(days=30))

    assert read_remaining_days(phone) == 30


@pytest.mark.parametrize("days", [60, -1], ids=["renewal", "refund"])
def test_later_token_replaces_the_expiry(phone, days):
    put_token(phone, build_token(days=30))

    put_token(phone, build_token(days=days))

    assert read_remaining_days(phone) == days


def test_lapsed_subscription_does_not_end_a_current_one(phone):
    put_token(phone, build_token(days=30, subscription_id="current"))

    put_token(phone, build_token(days=-5, subscription_id="lapsed"))

    assert read_remaining_days(phone) == 30


def test_unchanged_token_does_not_raise_the_revision(phone):
    token = build_token(days=30)

    put_token(phone, token)
    put_token(phone, token)

    assert phone.read_snapshot()["revision"] == 1


def test_token_links_to_one_account_under_concurrent_requests(phone, other_user_phone):
    token = build_token(days=30)

    responses = run_concurrently(
        lambda: put_token(phone, token), lambda: put_token(other_user_phone, token)
    )

    assert {response.json.get("code") for response in responses} == {
        None,
        "subscription_linked_elsewhere",
    }


@pytest.mark.parametrize(
    ("token", "expected_code"),
    [(UNREACHABLE_TOKEN, "verifier_unavailable"), ("unknown", "invalid_purchase_token")],
)
def test_unverified_token_changes_nothing(phone, token, expected_code):
    put_token(phone, build_token(days=30))

    assert put_token(phone, token).json["code"] == expected_code
    assert read_remaining_days(phone) == 30


def test_release_verifier_gives_no_pro(app, phone, monkeypatch):
    monkeypatch.setitem(app.extensions, "subscription_verifier", RejectingVerifier())

    put_token(phone, build_token(days=30), isPro=True, proExpiresAt="2099-01-01T00:00:00Z")

    assert read_remaining_days(phone) is None


def test_hidden_purchase_reappears_on_upgrade(phone):
    phone.buy_items({}, age=timedelta(days=120))

    put_token(phone, build_token(days=30))

    assert read_history_totals(phone) == ["1.00"]


@pytest.mark.parametrize("path", PRO_PATHS)
def test_pro_route_refuses_a_free_user(phone, path):
    response = phone.get(path, **REPORT_QUERY)

    assert (response.status_code, response.json["code"]) == (403, "pro_required")


@pytest.mark.parametrize("path", PRO_PATHS)
def test_pro_route_locks_at_the_expiry(clock, phone, path):
    grant_pro(phone, timedelta(days=1))
    assert phone.get(path, **REPORT_QUERY).status_code == 200

    clock.shift(timedelta(days=1))

    assert phone.get(path, **REPORT_QUERY).status_code == 403


def test_operator_grants_pro_until_the_end_of_a_day(app, phone):
    run_command(app, "grant", phone.email.upper(), format_day(10))

    assert phone.read_snapshot()["user"]["proExpiresAt"] == f"{format_day(10)}T23:59:59Z"


def test_token_does_not_undo_a_grant(phone):
    grant_pro(phone, timedelta(days=90))

    put_token(phone, build_token(days=-1))

    assert read_remaining_days(phone) == 90


def test_revoking_a_grant_keeps_the_subscription(app, phone):
    grant_pro(phone, timedelta(days=90))
    put_token(phone, build_token(days=30))

    run_command(app, "revoke", phone.email)

    assert read_remaining_days(phone) == 30


@pytest.mark.parametrize(
    ("email", "days", "expected_text"),
    [("nobody@example.com", 10, "no user has"), ("shopper@example.com", -1, "is in the past")],
)
def test_invalid_grant_names_its_cause(app, phone, email, days, expected_text):
    assert expected_text in run_command(app, "grant", email, format_day(days)).output
