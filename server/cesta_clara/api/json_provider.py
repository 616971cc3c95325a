import json

from flask.json.provider import JSONProvider
from pydantic_core import to_json


class ApiJsonProvider(JSONProvider):
    def dumps(self, obj: object, **kwargs: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        """Parse a request body. Flask answers a ValueError with 400."""
        try:
            return json.loads(s, parse_constant=_reject_constant)
        except RecursionError:
            raise ValueError("JSON is nested too deeply") from None


def _reject_constant(constant: str) -> None:
    raise ValueError(f"{constant} is not valid JSON")
