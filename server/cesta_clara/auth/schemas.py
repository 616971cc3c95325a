from typing import Annotated, Literal

from pydantic import BeforeValidator, StringConstraints

from cesta_clara.api.fields import CLEAN_TEXT
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.users.schemas import User

# Narrower than RFC 5322: it leaves out every character that has a meaning in a mail header.
EMAIL_PATTERN = r"^[A-Za-z0-9_%+'-]+(\.[A-Za-z0-9_%+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z0-9-]{2,}$"


def _remove_separators(code: object) -> object:
    return "".join(code.replace("-", " ").split()) if isinstance(code, str) else code


Language = Literal["pt-BR", "en"]
Email = Annotated[
    str, StringConstraints(max_length=254, pattern=EMAIL_PATTERN, to_lower=True), CLEAN_TEXT
]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_separators)]


class CodeRequest(RequestSchema):
    email: Email
    language: Language


class CodeDelivery(ResponseSchema):
    expires_in_seconds: int


class SessionRequest(RequestSchema):
    email: Email
    code: Code


class Session(ResponseSchema):
    token: str
    user: User
