"""Puts each bad value into each field of an otherwise valid request, on every route."""

import json

import pytest

from cesta_clara.api.application import API_PREFIX
from cesta_clara.api.openapi import OPENAPI_PATH
from tests.support.accounts import fill_account
from tests.support.phone import get_rejection_codes
from tests.support.valid_requests import (
    TIME_ZONE,
    build_valid_inputs,
    build_valid_operations,
)

# As JSON text, since Python cannot serialize all of them.
INVALID_VALUES = {
    "nul": r'"a\u0000b"',
    "nan": "NaN",
    "huge integer": "9" * 400,
    "huge exponent": "1e999999",
    "deep nesting": "[" * 500 + "]" * 500,
}
# Some fields accept these.
UNUSUAL_VALUES = {
    "lone surrogate": r'"a\ud83d"',
    "nan text": '"NaN"',
    "exponent text": '"1e400"',
    "first instant": '"0001-01-01T00:00:00+23:59"',
    "last instant": '"9999-12-31T23:59:59-23:59"',
    "last day": '"9999-12-31"',
    "extreme time zone": '"Pacific/Kiritimati"',
    "time zone directory": '"America"',
    "expanding letters": json.dumps("\ufdfa" * 120),
    "only accents": r'"\u0301\u0301"',
    "negative": "-1",
    "null": "null",
}
PLACEHOLDER = "<value>"


@pytest.fixture
def account(phone):
    return fill_account(phone)


def replace_each_field(data):
    """Yield a copy of `data` for each of its scalar fields, with the placeholder in that field."""
    if isinstance(data, dict):
        for key, value in data.items():
            yield from ({**data, key: variant} for variant in replace_each_field(value))
    elif isinstance(data, list):
        for value in data:
            yield from ([variant] for variant in replace_each_field(value))
    else:
        yield PLACEHOLDER


def send_body(phone, method, path, body, value_json):
    text = json.dumps(body).replace(json.dumps(PLACEHOLDER), value_json)
    return phone.request(method, path, data=text, content_type="application/json")


def send_query(phone, method, path, query, value_json):
    value = json.loads(value_json) if value_json.startswith('"') else value_json
    encoded_value = value.encode(errors="surrogatepass")
    query = {key: encoded_value if text == PLACEHOLDER else text for key, text in query.items()}
    return phone.request(method, path, query_string=query)


def send_to_each_field(phone, account, value_json):
    for (method, path), valid_input in build_valid_inputs(account).items():
        send_input = send_body if method in ("POST", "PUT") else send_query
        for variant in replace_each_field(valid_input):
            url_path = path.format(import_id=account.import_id)
            yield (method, path, variant), send_input(phone, method, url_path, variant, value_json)


def send_to_each_operation_field(phone, account, value_json):
    now = phone.get_time().isoformat()
    for operation in build_valid_operations(account):
        for variant in replace_each_field({"editedAt": now, **operation}):
            body = {
                "deviceId": phone.device_id,
                "sentAt": now,
                "operations": phone.enqueue(variant),
            }
            yield variant, send_body(phone, "POST", "/sync", body, value_json)


def is_possible_store_code(request, kind):
    """A query value is always text, and a store could use "NaN" or "1e999999" as a code."""
    method, _, variant = request
    is_store_code = method == "DELETE" and variant["storeCode"] == PLACEHOLDER
    return is_store_code and kind in ("nan", "huge exponent")


def test_every_route_with_input_has_a_valid_example(account):
    paths = json.loads(OPENAPI_PATH.read_bytes())["paths"]

    routes = {
        (method.upper(), path.removeprefix(API_PREFIX))
        for path, operations in paths.items()
        for method, operation in operations.items()
        if "requestBody" in operation
        or any(parameter["in"] == "query" for parameter in operation.get("parameters", []))
    }

    assert routes == build_valid_inputs(account).keys()


def test_example_operations_are_valid(phone, account):
    assert get_rejection_codes(phone.sync(*build_valid_operations(account))) == []


@pytest.mark.parametrize("kind", INVALID_VALUES)
def test_invalid_value_is_a_client_error(phone, account, kind):
    results = send_to_each_field(phone, account, INVALID_VALUES[kind])

    failures = [
        (request, response.status_code)
        for request, response in results
        if not 400 <= response.status_code < 500 and not is_possible_store_code(request, kind)
    ]

    assert failures == []


@pytest.mark.parametrize("kind", INVALID_VALUES)
def test_operation_with_invalid_value_is_rejected(phone, account, kind):
    results = send_to_each_operation_field(phone, account, INVALID_VALUES[kind])

    failures = [
        (operation, response.status_code)
        for operation, response in results
        if not (400 <= response.status_code < 500 or response.json.get("rejections"))
    ]

    assert failures == []


@pytest.mark.parametrize("kind", UNUSUAL_VALUES)
def test_unusual_value_causes_no_server_error(phone, account, kind):
    results = [
        *send_to_each_field(phone, account, UNUSUAL_VALUES[kind]),
        *send_to_each_operation_field(phone, account, UNUSUAL_VALUES[kind]),
        *(
            (path, phone.get(path, timeZone=TIME_ZONE))
            for path in ("/purchases", "/summary", "/comparison")
        ),
    ]

    assert [request for request, response in results if response.status_code >= 500] == []


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b" " * (1024 * 1024 + 1), 413), (b"[" * 100_000, 400)],
    ids=["over 1 MB", "deep nesting"],
)
def test_unreadable_body_is_refused_on_every_route(phone, account, body, expected_status):
    statuses = {
        phone.request(
            method,
            path.format(import_id=account.import_id),
            data=body,
            content_type="application/json",
        ).status_code
        for method, path in build_valid_inputs(account)
        if method in ("POST", "PUT")
    }

    assert statuses == {expected_status}
