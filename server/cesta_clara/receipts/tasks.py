import math
from uuid import UUID

from celery import shared_task
from flask import current_app

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import commit_transaction
from cesta_clara.jobs import publish_task
from cesta_clara.receipts.imports import PENDING_TIMEOUT, store_result
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.portal import fetch_receipt
from cesta_clara.receipts.qr_code import parse_qr_code
from cesta_clara.settings import get_settings

TIME_LIMIT_SECONDS = 20


def start_import(user_id: UUID, import_id: UUID, qr_text: str) -> None:
    """Queue the portal fetch of a committed import, or mark the import as failed."""
    arguments = (str(user_id), str(import_id), qr_text)
    # The soft limit interrupts a reply that arrives byte by byte, which no socket timeout ends.
    timeout_seconds = math.ceil(get_settings().portal_timeout_seconds)
    if not publish_task(import_receipt.name, arguments, PENDING_TIMEOUT, timeout_seconds):
        store_result(user_id, import_id, ErrorCode.PORTAL_UNAVAILABLE)
        commit_transaction()


@shared_task(time_limit=TIME_LIMIT_SECONDS)
def import_receipt(user_id: str, import_id: str, qr_text: str) -> None:
    store_result(UUID(user_id), UUID(import_id), _fetch_result(qr_text))
    commit_transaction()


def _fetch_result(qr_text: str) -> ParsedReceipt | ErrorCode:
    settings = get_settings()
    try:
        qr_code = parse_qr_code(qr_text)
        return fetch_receipt(settings.portal_url, qr_code, settings.portal_timeout_seconds)
    except ApiError as error:
        return error.code
    except Exception as error:
        # Only the type is logged: an exception's text can quote the query or the page.
        current_app.logger.error("Receipt fetch failed with %s", type(error).__name__)
        return ErrorCode.PORTAL_UNAVAILABLE
