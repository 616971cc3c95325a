"""Writes seed data through the server's own services. Call these in an application context."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.database import execute
from cesta_clara.subscriptions.service import set_pro_grant
from cesta_clara.sync.batches import apply_batch
from cesta_clara.sync.schemas import SyncRequest
from cesta_clara.users.models import User
from dev.seeds.operations import Operation
from dev.seeds.presets import Preset, build_preset
from dev.seeds.receipts import add_receipt_purchase

PRO_DURATION = timedelta(days=365)


def find_user_id(email: str) -> UUID | None:
    return execute(select(User.id).where(User.email == email)).scalar()


def create_account(email: str, preset: Preset) -> UUID:
    user_id = uuid4()
    execute(insert(User).values(id=user_id, email=email, created_at=datetime.now(UTC)))
    apply_operations(user_id, build_preset(preset))
    if preset == "pro":
        add_receipt_purchase(user_id)
        set_pro_grant(user_id, datetime.now(UTC) + PRO_DURATION)
    return user_id


def apply_operations(user_id: UUID, operations: Sequence[Operation]) -> None:
    now = datetime.now(UTC)
    numbered_operations = [
        {"sequence": sequence, "editedAt": now, **operation}
        for sequence, operation in enumerate(operations, start=1)
    ]
    batch = SyncRequest.model_validate(
        {"deviceId": uuid4(), "sentAt": now, "operations": numbered_operations}
    )
    user = CurrentUser(id=user_id, session_id=uuid4(), pro_expires_at=None)
    for rejection in apply_batch(user, batch)["rejections"]:
        operation = operations[rejection["sequence"] - 1]
        raise ValueError(f"seed operation was rejected with {rejection['code']}: {operation}")
