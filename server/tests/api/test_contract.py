"""Schemathesis sends valid and invalid requests, generated from the OpenAPI file, in process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cesta_clara.api.openapi import OPENAPI_PATH
from tests.support.accounts import BARCODE, fill_account
from tests.support.valid_requests import TIME_ZONE

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict(
    {"seed": 1, "generation": {"max-examples": 25, "database": "none"}}
)

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)


@pytest.fixture
def account(phone):
    return fill_account(phone)


def use_known_values(case, account):
    """Random ids, zones and barcodes are refused early, so valid cases get ones that have data."""
    known_values = {
        "purchase_id": account.receipt_purchase_id,
        "import_id": account.import_id,
        "timeZone": TIME_ZONE,
        "barcode": BARCODE,
    }
    for parameters in (case.path_parameters, case.query):
        for name in known_values.keys() & parameters.keys():
            parameters[name] = known_values[name]


# One account serves all of a route's cases, so later ones meet the data of earlier ones.
@schema.parametrize()
@settings(suppress_health_check=list(HealthCheck))
def test_reply_matches_the_openapi_file(case, app, phone, account):
    if case.meta.generation.mode.is_positive:
        use_known_values(case, account)

    response = case.call(app=app, headers={"Authorization": f"Bearer {phone.token}"})

    case.validate_response(response, checks=CHECKS)
