"""Applies a batch from a phone's outbox, each operation exactly once and in order."""

from datetime import datetime, timedelta
from operator import attrgetter

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.sync.devices import DeviceProgress, lock_progress, save_progress
from cesta_clara.sync.handlers import HANDLER_BY_OPERATION
from cesta_clara.sync.invalid_operations import InvalidOperation
from cesta_clara.sync.operations import BaseOperation, OperationContext, SequencedOperation
from cesta_clara.sync.schemas import Rejection, SyncRequest
from cesta_clara.sync.snapshots import SnapshotJson, read_snapshot
from cesta_clara.users.changes import Section

MAX_EDIT_AGE = timedelta(days=3650)


def apply_batch(user: CurrentUser, batch: SyncRequest) -> SnapshotJson:
    # Read before waiting for the lock, so that the wait does not count as clock offset.
    received_at = get_current_time()
    revision, progress = lock_progress(user.id, batch.device_id)
    operations: list[BaseOperation | InvalidOperation] = sorted(
        batch.operations, key=attrgetter("sequence")
    )
    if not operations or operations[-1].sequence <= progress.last_applied_sequence:
        return read_snapshot(user.id, batch)

    _discard_delivered_rejections(progress, operations[0].sequence)
    changed_sections: set[Section] = set()
    for operation in operations:
        if operation.sequence <= progress.last_applied_sequence:
            continue
        progress.last_applied_sequence = operation.sequence
        if isinstance(operation, InvalidOperation):
            _reject_operation(progress, operation, operation.code)
            continue

        occurred_at = _convert_to_server_time(operation.edited_at, batch.sent_at, received_at)
        progress.last_edited_at = max(progress.last_edited_at, occurred_at)
        context = OperationContext(
            user=user,
            device_id=batch.device_id,
            known_revision=batch.known_revision or 0,
            revision=revision + 1,
            occurred_at=occurred_at,
            edited_at=progress.last_edited_at,
        )
        changed_sections |= _apply_operation(context, operation, progress)

    return save_progress(user.id, batch, progress, changed_sections)


def _apply_operation(
    context: OperationContext, operation: BaseOperation, progress: DeviceProgress
) -> set[Section]:
    """Return the sections that changed."""
    handler = HANDLER_BY_OPERATION[type(operation)]
    try:
        handler.apply(context, operation)
    except ApiError as error:
        _reject_operation(progress, operation, error.code)
        return set()
    return handler.changed_sections


def _convert_to_server_time(
    edited_at: datetime, sent_at: datetime, received_at: datetime
) -> datetime:
    """`edited_at` and `sent_at` share the phone's clock, so their difference has no offset."""
    edit_age = min(max(sent_at - edited_at, timedelta(0)), MAX_EDIT_AGE)
    return received_at - edit_age


def _reject_operation(
    progress: DeviceProgress, operation: SequencedOperation, code: ErrorCode
) -> None:
    progress.rejections.append(Rejection(sequence=operation.sequence, code=code))


def _discard_delivered_rejections(progress: DeviceProgress, first_sequence: int) -> None:
    """A batch starts at the head of the outbox, so the phone has seen every earlier result."""
    progress.rejections = [
        rejection for rejection in progress.rejections if rejection.sequence >= first_sequence
    ]
