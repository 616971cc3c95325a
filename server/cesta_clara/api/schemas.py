"""Base classes of all schemas: snake_case in Python, camelCase in JSON."""

from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """Describe the output, although APIFlask asks for the validation mode.

        The `json_schema_mode_override` setting fails on a model that is nested twice.
        """
        return super().model_json_schema(*args, **{**kwargs, "mode": "serialization"})
