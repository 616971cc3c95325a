"""Serializes the writes to one user's data, and records which snapshot sections they change."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, case, select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import execute
from cesta_clara.live.publisher import announce_change
from cesta_clara.users.models import User


class Section(StrEnum):
    """A part of the snapshot. Its value is the column that holds its revision."""

    LIST = "list_revision"
    STORES = "stores_revision"
    STOCK = "stock_revision"
    PURCHASES = "purchases_revision"


_LOCK_USER = (
    select(User.revision).where(User.id == bindparam("user")).with_for_update(key_share=True)
)

INCREMENT_REVISIONS = (
    update(User)
    .where(User.id == bindparam("user"))
    .values(revision=User.revision + 1)
    .values(
        {
            section.value: case(
                (bindparam(section.name), User.revision + 1), else_=User.__table__.c[section.value]
            )
            for section in Section
        }
    )
    .returning(User)
)


def lock_user(user_id: UUID) -> int:
    """Block the user's other writes until the transaction ends, and return the user's revision.

    Call it before any write.
    """
    revision: int | None = execute(_LOCK_USER, {"user": user_id}).scalar()
    if revision is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the user no longer exists")
    return revision


def record_change(user_id: UUID, sections: Collection[Section]) -> None:
    """Increment the user's revision, so that their phones read `sections` again."""
    user = execute(INCREMENT_REVISIONS, build_change_parameters(user_id, sections)).one()
    announce_change(user_id, user.revision)


def build_change_parameters(user_id: UUID, sections: Collection[Section]) -> dict[str, object]:
    """Return the parameters of `INCREMENT_REVISIONS`."""
    return {"user": user_id, **{section.name: section in sections for section in Section}}
