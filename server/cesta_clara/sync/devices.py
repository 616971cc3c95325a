from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.database import execute
from cesta_clara.sync.models import Device
from cesta_clara.sync.schemas import Rejection

_PROGRESS_COLUMNS = (Device.last_applied_sequence, Device.last_edited_at, Device.rejections)

IS_DEVICE = and_(Device.user_id == bindparam("user"), Device.id == bindparam("device"))
_SELECT_PROGRESS = select(*_PROGRESS_COLUMNS).where(IS_DEVICE)
_UPSERT_PROGRESS = insert(Device).on_conflict_do_update(
    index_elements=[Device.user_id, Device.id],
    set_={column.key: insert(Device).excluded[column.key] for column in _PROGRESS_COLUMNS},
)


@dataclass
class DeviceProgress:
    last_applied_sequence: int = 0
    last_edited_at: datetime = datetime(1970, 1, 1, tzinfo=UTC)
    rejections: list[Rejection] = field(default_factory=list)


def load_progress(user_id: UUID, device_id: UUID) -> DeviceProgress:
    row = execute(_SELECT_PROGRESS, {"user": user_id, "device": device_id}).first()
    if row is None:
        return DeviceProgress()
    rejections = [Rejection.model_validate(rejection) for rejection in row.rejections]
    return DeviceProgress(row.last_applied_sequence, row.last_edited_at, rejections)


def save_progress(user_id: UUID, device_id: UUID, progress: DeviceProgress) -> None:
    execute(
        _UPSERT_PROGRESS,
        {
            "user_id": user_id,
            "id": device_id,
            "last_applied_sequence": progress.last_applied_sequence,
            "last_edited_at": progress.last_edited_at,
            "rejections": [rejection.model_dump() for rejection in progress.rejections],
        },
    )
