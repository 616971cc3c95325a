"""Reads the snapshot in one statement, so that all of its parts are from the same instant."""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, bindparam, case, func, or_, select

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.json_queries import select_json_array
from cesta_clara.database import execute
from cesta_clara.lists.queries import SELECT_LIST_ITEMS, SELECT_LIST_NAME
from cesta_clara.stock.queries import SELECT_STOCK_ITEMS
from cesta_clara.stores.queries import SELECT_STORES
from cesta_clara.sync.devices import IS_DEVICE
from cesta_clara.sync.models import Device
from cesta_clara.sync.schemas import Snapshot, SnapshotQuery
from cesta_clara.users.changes import Section
from cesta_clara.users.models import User

NO_REVISION = -1


def _select_if_changed(section: Section, content: ColumnElement[Any]) -> ColumnElement[Any]:
    known_revision = bindparam("known_revision", type_=BigInteger)
    # A phone is ahead of the server after the database is restored from a backup.
    is_changed = or_(User.__table__.c[section] > known_revision, User.revision < known_revision)
    return case((is_changed, content))


_SELECT_SNAPSHOT = (
    select(
        User.id,
        User.email,
        User.pro_expires_at,
        User.revision,
        User.purchases_revision,
        func.coalesce(Device.last_applied_sequence, 0).label("last_applied_sequence"),
        Device.rejections,
        func.coalesce(SELECT_LIST_NAME.scalar_subquery(), "").label("list_name"),
        _select_if_changed(Section.LIST, select_json_array(SELECT_LIST_ITEMS)).label("list_items"),
        _select_if_changed(Section.STORES, select_json_array(SELECT_STORES)).label("stores"),
        _select_if_changed(Section.STOCK, select_json_array(SELECT_STOCK_ITEMS)).label("stock"),
    )
    .outerjoin(Device, IS_DEVICE)
    .where(User.id == bindparam("user"))
)


def read_snapshot(user_id: UUID, query: SnapshotQuery) -> Snapshot:
    known_revision = NO_REVISION if query.known_revision is None else query.known_revision
    parameters = {"user": user_id, "device": query.device_id, "known_revision": known_revision}
    row = execute(_SELECT_SNAPSHOT, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the user no longer exists")
    shopping_list = {"name": row.list_name, "items": row.list_items}
    return Snapshot.model_validate(
        {
            "revision": row.revision,
            "purchases_revision": row.purchases_revision,
            "last_applied_sequence": row.last_applied_sequence,
            "rejections": row.rejections or [],
            "user": row,
            "shopping_list": None if row.list_items is None else shopping_list,
            "stores": row.stores,
            "stock": row.stock,
        }
    )
