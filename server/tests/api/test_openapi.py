import json

from cesta_clara.api.openapi import OPENAPI_PATH, build_openapi_document


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()
