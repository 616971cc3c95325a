"""The life cycle of an import: pending, then failed or ready, until it is saved or expires."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, func, insert, select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.visibility import is_outside_window
from cesta_clara.receipts.models import ReceiptImport
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.users.models import User

IMPORT_LIFETIME = timedelta(hours=1)
# Covers the portal's timeout and a wait in the queue. After it, the worker is taken as stopped.
PENDING_TIMEOUT = timedelta(seconds=30)
MAX_PENDING_IMPORTS = 5

_IS_IMPORT = and_(ReceiptImport.user_id == bindparam("user"), ReceiptImport.id == bindparam("key"))
_IS_PENDING = and_(ReceiptImport.receipt.is_(None), ReceiptImport.error_code.is_(None))


def create_import(user_id: UUID, access_key: str) -> UUID:
    require_new_receipt(user_id, access_key)
    now = get_current_time()
    count_pending = select(func.count()).where(
        ReceiptImport.user_id == user_id,
        ReceiptImport.created_at > now - PENDING_TIMEOUT,
        _IS_PENDING,
    )
    if execute(count_pending).scalar_one() >= MAX_PENDING_IMPORTS:
        raise ApiError(
            ErrorCode.RATE_LIMITED, f"the user has {MAX_PENDING_IMPORTS} pending imports"
        )
    statement = insert(ReceiptImport).values(user_id=user_id, created_at=now)
    import_id: UUID = execute(statement.returning(ReceiptImport.id)).scalar_one()
    return import_id


def require_new_receipt(user_id: UUID, access_key: str) -> None:
    purchase = execute(
        select(Purchase.id, Purchase.purchased_at, User.pro_expires_at)
        .join_from(Purchase, User)
        .where(Purchase.user_id == user_id, Purchase.receipt_key == access_key)
    ).first()
    if purchase:
        is_hidden = is_outside_window(purchase.purchased_at, purchase.pro_expires_at)
        raise ApiError(
            ErrorCode.RECEIPT_ALREADY_IMPORTED,
            "a purchase already has this access key",
            purchase_id=None if is_hidden else purchase.id,
        )


def store_result(user_id: UUID, import_id: UUID, result: ParsedReceipt | ErrorCode) -> None:
    """Has no effect if the import was cancelled, or the account deleted, meanwhile."""
    values = (
        {"error_code": result.value}
        if isinstance(result, ErrorCode)
        else {"receipt": result.model_dump(mode="json")}
    )
    execute(
        update(ReceiptImport).where(_IS_IMPORT, _IS_PENDING).values(values),
        {"user": user_id, "key": import_id},
    )


def read_result(user_id: UUID, import_id: UUID) -> ParsedReceipt | ErrorCode | None:
    """Return None while the import is pending."""
    now = get_current_time()
    row = execute(
        select(ReceiptImport).where(_IS_IMPORT, ReceiptImport.created_at > now - IMPORT_LIFETIME),
        {"user": user_id, "key": import_id},
    ).first()
    if row is None:
        raise ApiError(ErrorCode.RECEIPT_IMPORT_EXPIRED, f"no current import has id {import_id}")
    if row.receipt is not None:
        return ParsedReceipt.model_validate(row.receipt)
    if row.error_code is not None:
        return ErrorCode[row.error_code.upper()]
    return ErrorCode.PORTAL_UNAVAILABLE if now - row.created_at > PENDING_TIMEOUT else None


def delete_import(user_id: UUID, import_id: UUID) -> None:
    execute(delete(ReceiptImport).where(_IS_IMPORT), {"user": user_id, "key": import_id})
