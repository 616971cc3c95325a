from datetime import timedelta

import pytest
from sqlalchemy import delete

from cesta_clara.users.models import User


def test_sign_out_revokes_the_token(phone):
    assert phone.delete("/auth/sessions/current").status_code == 204
    assert phone.read_snapshot()["code"] == "session_expired"


def test_sign_out_keeps_the_other_phone_signed_in(phone, second_phone):
    phone.delete("/auth/sessions/current")

    assert second_phone.read_snapshot()["user"]["email"] == phone.email


def test_session_expires_after_ninety_idle_days(clock, phone):
    clock.shift(timedelta(days=90, seconds=1))

    assert phone.read_snapshot()["code"] == "session_expired"


def test_use_renews_the_session(clock, phone):
    clock.shift(timedelta(days=80))
    phone.read_snapshot()
    clock.shift(timedelta(days=80))

    assert phone.read_snapshot()["user"]["email"] == phone.email


def test_token_of_a_deleted_user_reports_account_deleted(phone, engine):
    with engine.begin() as connection:
        connection.execute(delete(User))

    assert phone.read_snapshot()["code"] == "account_deleted"


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "ç.ç.ç"])
def test_malformed_token_is_refused(phone, token):
    phone.token = token

    assert phone.read_snapshot()["code"] == "session_expired"


def test_token_with_another_signature_is_refused(phone, other_user_phone):
    signed_part, _ = phone.token.rsplit(".", 1)
    _, signature = other_user_phone.token.rsplit(".", 1)
    phone.token = f"{signed_part}.{signature}"

    assert phone.read_snapshot()["code"] == "session_expired"
