import smtplib
from datetime import timedelta

import pytest
from sqlalchemy import select

from cesta_clara.auth.models import SignInCode
from cesta_clara.mail import MailError
from tests.support.concurrency import run_concurrently

EMAIL = "shopper@example.com"

pytestmark = pytest.mark.usefixtures("mailbox")


def request_code(app, email=EMAIL, language="pt-BR"):
    return app.test_client().post("/api/v1/auth/codes", json={"email": email, "language": language})


def submit_code(app, code, email=EMAIL):
    return app.test_client().post("/api/v1/auth/sessions", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(app, mailbox):
    request_code(app)
    return mailbox.get_latest_code()


def test_mailed_code_starts_a_session(app, code):
    response = submit_code(app, code)

    assert response.status_code == 201
    assert response.json["user"]["email"] == EMAIL


def test_returning_user_keeps_their_id(app, phone, code):
    assert submit_code(app, code).json["user"]["id"] == str(phone.user_id)


def test_case_and_surrounding_spaces_in_the_address_are_ignored(app, code):
    assert submit_code(app, code, email="  Shopper@Example.COM\n").status_code == 201


def test_spaces_in_a_pasted_code_are_ignored(app, code):
    assert submit_code(app, f" {code[:3]} {code[3:]}\n").status_code == 201


@pytest.mark.parametrize(("language", "phrase"), [("pt-BR", "seu código"), ("en", "is your")])
def test_mail_is_in_the_requested_language(app, mailbox, language, phrase):
    request_code(app, language=language)

    assert phrase in mailbox.messages[0]["Subject"]


def test_reply_is_the_same_for_known_and_unknown_addresses(app, phone):
    known, unknown = request_code(app, phone.email), request_code(app, "new@example.com")

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


@pytest.mark.parametrize(
    "email",
    ["", "shopper", "a@b", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com"],
)
def test_malformed_address_gets_no_mail(app, mailbox, email):
    assert request_code(app, email).json["code"] == "invalid_request"
    assert mailbox.messages == []


def test_database_holds_neither_the_code_nor_the_address(engine, code):
    with engine.connect() as connection:
        row = connection.execute(select(SignInCode)).one()

    assert code not in row
    assert EMAIL not in str(row)


def test_wrong_code_is_refused(app, code):
    assert submit_code(app, build_wrong_code(code)).json["code"] == "invalid_code"


def test_code_is_refused_for_another_address(app, code):
    assert submit_code(app, code, email="other@example.com").json["code"] == "code_expired"


def test_code_is_single_use_under_concurrent_attempts(app, code):
    responses = run_concurrently(*[lambda: submit_code(app, code)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


def test_code_expires_after_ten_minutes(app, clock, code):
    clock.shift(timedelta(minutes=10, seconds=1))

    assert submit_code(app, code).json["code"] == "code_expired"


def test_new_code_replaces_the_previous_one(app, code):
    request_code(app)

    assert submit_code(app, code).json["code"] == "invalid_code"


def test_correct_code_is_refused_after_five_wrong_attempts(app, code):
    for _ in range(5):
        submit_code(app, build_wrong_code(code))

    assert submit_code(app, code).json["code"] == "too_many_attempts"


def test_concurrent_guesses_get_only_five_attempts(app, code):
    responses = run_concurrently(*[lambda: submit_code(app, build_wrong_code(code))] * 10)

    assert [response.json["code"] for response in responses].count("invalid_code") == 5


def test_concurrent_requests_mail_only_five_codes(app, mailbox):
    responses = run_concurrently(*[lambda: request_code(app)] * 8)

    assert len(mailbox.messages) == 5
    assert [response.json.get("code") for response in responses].count("too_many_codes") == 3


def test_address_limit_lifts_after_an_hour(app, clock):
    for _ in range(5):
        request_code(app)
    clock.shift(timedelta(hours=1))

    assert request_code(app).status_code == 202


def test_smtp_failure_is_reported(app, mailbox):
    mailbox.is_refusing = True

    response = request_code(app)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_refused_deliveries_leave_the_delivered_code_valid(app, mailbox, code):
    mailbox.is_refusing = True
    request_code(app)

    assert submit_code(app, code).status_code == 201


def test_refused_deliveries_do_not_lock_the_address(app, mailbox):
    mailbox.is_refusing = True
    for _ in range(5):
        request_code(app)
    mailbox.is_refusing = False

    assert request_code(app).status_code == 202


def test_unconfirmed_deliveries_count_against_the_address_limit(app, monkeypatch):
    def disconnect(*_):
        raise smtplib.SMTPServerDisconnected

    monkeypatch.setattr(smtplib.SMTP, "data", disconnect)
    for _ in range(5):
        request_code(app)

    assert request_code(app).json["code"] == "too_many_codes"


def test_smtp_outage_allows_no_further_guesses(app, monkeypatch):
    def guess_during_delivery(*_):
        run_concurrently(lambda: submit_code(app, "000000"))
        raise MailError("simulated refusal")

    monkeypatch.setattr("cesta_clara.auth.codes.secrets.randbelow", lambda _: 1)
    monkeypatch.setattr("cesta_clara.auth.code_mail.send_mail", guess_during_delivery)
    for _ in range(5):
        request_code(app)

    assert request_code(app).json["code"] == "too_many_codes"


def test_address_gets_at_most_fifteen_codes_a_day(app, clock, mailbox):
    for _ in range(20):
        request_code(app)
        clock.shift(timedelta(hours=1))

    assert len(mailbox.messages) == 15


def test_spelling_the_address_differently_does_not_raise_its_limit(app, mailbox):
    for index in range(8):
        request_code(app, " " * index + EMAIL[:index].upper() + EMAIL[index:])

    assert len(mailbox.messages) == 5


def test_used_code_cannot_be_replayed(app, code):
    submit_code(app, code)

    assert submit_code(app, code).json["code"] == "code_expired"
