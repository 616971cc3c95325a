"""Deletes rows that have expired. Reads ignore such rows, so a missed run changes no result."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, delete, select

from cesta_clara.auth.codes import MAX_CODES_BY_PERIOD
from cesta_clara.auth.models import SignInCode, UserSession
from cesta_clara.auth.sessions import SESSION_IDLE_TIMEOUT
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction, execute
from cesta_clara.lists.models import ListItem
from cesta_clara.receipts.imports import IMPORT_LIFETIME
from cesta_clara.receipts.models import ReceiptImport
from cesta_clara.stock.models import StockItem
from cesta_clara.users.models import User

# Longer than any session can stay idle.
TOMBSTONE_LIFETIME = timedelta(days=180)


@shared_task
def delete_expired_rows() -> None:
    now = get_current_time()
    # An expired code still counts toward its address's limits.
    execute(delete(SignInCode).where(SignInCode.created_at < now - max(MAX_CODES_BY_PERIOD)))
    execute(delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT))
    execute(delete(ReceiptImport).where(ReceiptImport.created_at < now - IMPORT_LIFETIME))
    commit_transaction()


@shared_task
def delete_old_tombstones() -> None:
    """Afterwards a late edit of such an item is rejected, and the phone reports that.

    Device rows are never deleted: they keep a resent operation from adding the item again.
    """
    cutoff = get_current_time() - TOMBSTONE_LIFETIME
    for model in (ListItem, StockItem):
        # A merged item stands for a share of its survivor, and is deleted together with it.
        is_old = and_(model.deleted_at < cutoff, model.merged_into_id.is_(None))
        for user_id in execute(select(model.user_id).where(is_old).distinct()).scalars().all():
            # The lock of a sync batch, which may be restoring one of these items.
            execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
            execute(delete(model).where(model.user_id == user_id, is_old))
            commit_transaction()
