import json
import logging
from uuid import uuid4

import pytest
from sqlalchemy import insert

from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute
from cesta_clara.monitoring.logs import JsonFormatter
from cesta_clara.users.models import User

EMAIL = "shopper@example.com"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "cesta_clara")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def failing_client(app, client, phone, monkeypatch):
    """Its liveness route violates a constraint, and PostgreSQL's error quotes the address."""

    def insert_duplicate_user():
        execute(insert(User).values(email=phone.email, created_at=get_current_time()))

    insert_duplicate_user.is_public = True
    monkeypatch.setitem(app.view_functions, "health.get_liveness", insert_duplicate_user)
    return client


def test_request_is_logged_with_the_id_of_its_reply(phone, read_log):
    response = phone.get(f"/purchases/{uuid4()}")

    [entry] = read_log()
    assert (entry["request_id"], entry["route"], entry["status"]) == (
        response.headers["X-Request-ID"],
        "/api/v1/purchases/<uuid:purchase_id>",
        404,
    )


def test_request_log_omits_the_query_the_address_and_the_user(phone, read_log):
    phone.get("/reference-prices", barcode="7890000010078")

    text = json.dumps(read_log())
    private_values = ["7890000010078", "127.0.0.1", str(phone.user_id), phone.token]
    assert [value for value in private_values if value in text] == []


def test_request_id_of_a_proxy_is_kept(client):
    headers = {"X-Request-ID": uuid4().hex}

    assert client.get("/", headers=headers).headers["X-Request-ID"] == headers["X-Request-ID"]


def test_request_id_with_other_text_is_replaced(client):
    assert client.get("/", headers={"X-Request-ID": EMAIL}).headers["X-Request-ID"] != EMAIL


def test_unhandled_error_is_logged_with_its_type_and_request_id(failing_client, read_log):
    response = failing_client.get("/health/live")

    entry = read_log()[0]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert entry["exceptions"][-1]["type"] == "psycopg.errors.UniqueViolation"


def test_database_error_leaves_no_row_value_in_the_log(failing_client, read_log):
    failing_client.get("/health/live")

    assert EMAIL not in json.dumps(read_log())


def test_arguments_of_a_library_error_are_omitted(read_log):
    logging.getLogger("celery.app.trace").error("Task raised %r", ValueError(EMAIL))

    assert read_log()[0]["message"] == "Task raised %r"
