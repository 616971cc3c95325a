from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from cesta_clara.api.errors import ErrorCode
from cesta_clara.auth.guard import get_current_user
from cesta_clara.database import commit_transaction
from cesta_clara.receipts import schemas
from cesta_clara.receipts.imports import create_import, delete_import, read_result
from cesta_clara.receipts.preview import build_preview
from cesta_clara.receipts.qr_code import parse_qr_code
from cesta_clara.receipts.saving import save_import
from cesta_clara.receipts.tasks import start_import
from cesta_clara.users.changes import lock_user

blueprint = APIBlueprint("receipts", __name__)


@blueprint.post("/receipt-imports")
@blueprint.input(schemas.ReceiptImportRequest, arg_name="body")
@blueprint.output(schemas.StartedImport, status_code=202)
def start_receipt_import(body: schemas.ReceiptImportRequest) -> schemas.StartedImport:
    """Validate a receipt's QR code and start fetching it from the tax portal."""
    user_id = get_current_user().id
    access_key = parse_qr_code(body.qr_code).access_key
    lock_user(user_id)
    import_id = create_import(user_id, access_key.value)
    commit_transaction()
    start_import(user_id, import_id, body.qr_code)
    return schemas.StartedImport(id=import_id)


@blueprint.get("/receipt-imports/<uuid:import_id>")
@blueprint.input(schemas.ReceiptImportQuery, location="query", arg_name="query")
@blueprint.output(schemas.ReceiptImport)
def get_receipt_import(import_id: UUID, query: schemas.ReceiptImportQuery) -> schemas.ReceiptImport:
    """Read an import's status, with its preview once it is ready."""
    user = get_current_user()
    result = read_result(user.id, import_id)
    if result is None:
        return schemas.ReceiptImport(status="pending")
    if isinstance(result, ErrorCode):
        return schemas.ReceiptImport(status="failed", error_code=result)
    return schemas.ReceiptImport(
        status="ready", preview=build_preview(user, result, query.time_zone)
    )


@blueprint.delete("/receipt-imports/<uuid:import_id>")
@blueprint.output(EmptySchema, status_code=204)
def cancel_receipt_import(import_id: UUID) -> str:
    """Discard an unsaved import."""
    delete_import(get_current_user().id, import_id)
    commit_transaction()
    return ""


@blueprint.post("/receipt-imports/<uuid:import_id>/purchase")
@blueprint.input(schemas.SaveReceiptRequest, arg_name="body")
@blueprint.output(schemas.SavedReceipt, status_code=201)
def save_receipt_import(import_id: UUID, body: schemas.SaveReceiptRequest) -> schemas.SavedReceipt:
    """Save a ready import as a purchase. Repeating the request changes nothing."""
    saved_receipt = save_import(get_current_user(), import_id, body)
    commit_transaction()
    return saved_receipt
