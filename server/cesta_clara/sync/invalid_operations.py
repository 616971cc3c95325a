"""An invalid operation is rejected alone, so that the rest of its batch applies."""

from pydantic import ValidationError, ValidatorFunctionWrapHandler

from cesta_clara.api.errors import ErrorCode
from cesta_clara.common.money import MAX_PRICE
from cesta_clara.common.names import MAX_ITEM_NAME_LENGTH, MAX_STORE_NAME_LENGTH
from cesta_clara.common.units import MAX_QUANTITY
from cesta_clara.purchases.schemas import MAX_PURCHASE_ITEMS
from cesta_clara.sync.operations import SequencedOperation

# Keyed by Pydantic's error type and the bound that was exceeded.
_CODE_BY_LIMIT: dict[tuple[str, object], ErrorCode] = {
    ("string_too_long", MAX_ITEM_NAME_LENGTH): ErrorCode.ITEM_NAME_TOO_LONG,
    ("string_too_long", MAX_STORE_NAME_LENGTH): ErrorCode.NAME_TOO_LONG,
    ("less_than_equal", MAX_PRICE): ErrorCode.PRICE_TOO_HIGH,
    ("less_than_equal", MAX_QUANTITY): ErrorCode.QUANTITY_TOO_HIGH,
    ("too_long", MAX_PURCHASE_ITEMS): ErrorCode.TOO_MANY_PURCHASE_ITEMS,
}


class InvalidOperation(SequencedOperation):
    code: ErrorCode


def isolate_invalid_operation(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Reduce an invalid operation to its sequence and the code that explains the rejection."""
    try:
        return validate(value)
    except ValidationError as error:
        sequence = SequencedOperation.model_validate(value).sequence
        return InvalidOperation(sequence=sequence, code=_find_error_code(error))


def _find_error_code(error: ValidationError) -> ErrorCode:
    for detail in error.errors():
        context = detail.get("ctx", {})
        limit = context.get("max_length", context.get("le"))
        if code := _CODE_BY_LIMIT.get((detail["type"], limit)):
            return code
    return ErrorCode.INVALID_OPERATION
