from uuid import UUID

from sqlalchemy import select

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import execute
from cesta_clara.users.models import User


def read_email(user_id: UUID) -> str:
    email: str | None = execute(select(User.email).where(User.id == user_id)).scalar()
    if email is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the user no longer exists")
    return email
