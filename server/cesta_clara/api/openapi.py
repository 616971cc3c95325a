"""Writes openapi.json: `python -m cesta_clara.api.openapi`."""

import json
import re
from pathlib import Path
from typing import Any

from pydantic.alias_generators import to_camel

from cesta_clara.api.application import create_api
from cesta_clara.api.errors import ErrorResponse
from cesta_clara.auth.guard import is_public

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SCHEMA_PREFIX = "#/components/schemas/"

JsonObject = dict[str, Any]


def build_openapi_document() -> JsonObject:
    app = create_api()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"session": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )
    for view in app.view_functions.values():
        app.doc(
            operation_id=to_camel(view.__name__), security=None if is_public(view) else "session"
        )(view)

    document = _flatten_schema_names(json.dumps(app.spec))
    _add_error_responses(document)
    for operation in _get_operations(document):
        if "requestBody" in operation:
            operation["requestBody"]["required"] = True
    return document


def _flatten_schema_names(document_text: str) -> JsonObject:
    """Rename APIFlask's `Parent.Child` schemas to `Child`, so that each type exists once."""
    document: JsonObject = json.loads(re.sub(rf"(?<={SCHEMA_PREFIX})\w+\.", "", document_text))
    schemas: JsonObject = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        # APIFlask substitutes this placeholder when Pydantic fails to describe a model.
        if schema.keys() == {"type", "title"}:
            raise ValueError(f"schema {name} could not be generated")
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _add_error_responses(document: JsonObject) -> None:
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    document["components"]["schemas"] |= error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    content = {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}}
    for operation in _get_operations(document):
        operation["responses"]["default"] = {"description": "Error", "content": content}


def _get_operations(document: JsonObject) -> list[JsonObject]:
    return [operation for path in document["paths"].values() for operation in path.values()]


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
