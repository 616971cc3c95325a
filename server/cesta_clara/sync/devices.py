"""Opens and closes a batch with one statement each, since round trips dominate a small one."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.database import execute
from cesta_clara.live.publisher import announce_change
from cesta_clara.sync.models import Device
from cesta_clara.sync.schemas import Rejection, SnapshotQuery
from cesta_clara.sync.snapshots import (
    SnapshotJson,
    build_snapshot_parameters,
    build_snapshot_statement,
    format_snapshot,
)
from cesta_clara.users.changes import (
    INCREMENT_REVISIONS,
    Section,
    build_change_parameters,
    lock_user,
)
from cesta_clara.users.models import User

_PROGRESS_COLUMNS = (Device.last_applied_sequence, Device.last_edited_at, Device.rejections)

# Both rows are locked: after a wait, PostgreSQL reads again only the rows that it locks.
_LOCK_PROGRESS = (
    select(User.revision, *_PROGRESS_COLUMNS)
    .join_from(User, Device)
    .where(User.id == bindparam("user"), Device.id == bindparam("device"))
    .with_for_update(key_share=True, of=[User, Device])
)

_UPSERT_PROGRESS = (
    insert(Device)
    .values(
        user_id=bindparam("user"),
        id=bindparam("device"),
        last_applied_sequence=bindparam("sequence"),
        last_edited_at=bindparam("time"),
        rejections=bindparam("rejection_list"),
    )
    .on_conflict_do_update(
        index_elements=[Device.user_id, Device.id],
        set_={column.key: insert(Device).excluded[column.key] for column in _PROGRESS_COLUMNS},
    )
)
_SAVE_PROGRESS = build_snapshot_statement(
    INCREMENT_REVISIONS.cte(), _UPSERT_PROGRESS.returning(Device).cte()
)


@dataclass
class DeviceProgress:
    last_applied_sequence: int = 0
    last_edited_at: datetime = datetime(1970, 1, 1, tzinfo=UTC)
    rejections: list[Rejection] = field(default_factory=list)


def lock_progress(user_id: UUID, device_id: UUID) -> tuple[int, DeviceProgress]:
    """Do what `lock_user` does. Return the user's revision and the device's progress."""
    key = {"user": user_id, "device": device_id}
    row = execute(_LOCK_PROGRESS, key).first()
    if row is None:
        revision = lock_user(user_id)
        # A copy of the device's first batch may have committed during the wait for that lock.
        row = execute(_LOCK_PROGRESS, key).first()
        if row is None:
            return revision, DeviceProgress()
    rejections = [Rejection.model_validate(rejection) for rejection in row.rejections]
    return row.revision, DeviceProgress(row.last_applied_sequence, row.last_edited_at, rejections)


def save_progress(
    user_id: UUID, query: SnapshotQuery, progress: DeviceProgress, sections: Collection[Section]
) -> SnapshotJson:
    """Save `progress`, do what `record_change` does for `sections`, and read the result."""
    parameters = {
        **build_change_parameters(user_id, sections),
        **build_snapshot_parameters(user_id, query),
        "sequence": progress.last_applied_sequence,
        "time": progress.last_edited_at,
        "rejection_list": [rejection.model_dump() for rejection in progress.rejections],
    }
    row = execute(_SAVE_PROGRESS, parameters).one()
    announce_change(user_id, row.revision)
    return format_snapshot(row)
