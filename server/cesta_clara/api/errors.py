"""The API's error codes. The app translates each code; messages are for developers."""

from enum import StrEnum
from http import HTTPStatus
from uuid import UUID

from pydantic import Field

from cesta_clara.api.schemas import ResponseSchema


class ErrorCode(StrEnum):
    """A stable identifier of a failure, with the HTTP status that reports it."""

    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus) -> "ErrorCode":
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    INVALID_REQUEST = "invalid_request", HTTPStatus.UNPROCESSABLE_ENTITY
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    REQUEST_TOO_LARGE = "request_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    INVALID_CODE = "invalid_code", HTTPStatus.BAD_REQUEST
    CODE_EXPIRED = "code_expired", HTTPStatus.BAD_REQUEST
    TOO_MANY_ATTEMPTS = "too_many_attempts", HTTPStatus.TOO_MANY_REQUESTS
    TOO_MANY_CODES = "too_many_codes", HTTPStatus.TOO_MANY_REQUESTS
    MAIL_UNAVAILABLE = "mail_unavailable", HTTPStatus.SERVICE_UNAVAILABLE
    SESSION_EXPIRED = "session_expired", HTTPStatus.UNAUTHORIZED
    ACCOUNT_DELETED = "account_deleted", HTTPStatus.UNAUTHORIZED

    INVALID_OPERATION = "invalid_operation", HTTPStatus.UNPROCESSABLE_ENTITY
    ITEM_NAME_TOO_LONG = "item_name_too_long", HTTPStatus.UNPROCESSABLE_ENTITY
    NAME_TOO_LONG = "name_too_long", HTTPStatus.UNPROCESSABLE_ENTITY
    PRICE_TOO_HIGH = "price_too_high", HTTPStatus.UNPROCESSABLE_ENTITY
    QUANTITY_TOO_HIGH = "quantity_too_high", HTTPStatus.UNPROCESSABLE_ENTITY
    TOO_MANY_PURCHASE_ITEMS = "too_many_purchase_items", HTTPStatus.UNPROCESSABLE_ENTITY
    LIST_FULL = "list_full", HTTPStatus.CONFLICT
    LIST_ITEM_NOT_FOUND = "list_item_not_found", HTTPStatus.NOT_FOUND
    STOCK_FULL = "stock_full", HTTPStatus.CONFLICT
    STOCK_ITEM_NOT_FOUND = "stock_item_not_found", HTTPStatus.NOT_FOUND
    STORE_NAME_TAKEN = "store_name_taken", HTTPStatus.CONFLICT
    STORE_CNPJ_CONFLICT = "store_cnpj_conflict", HTTPStatus.CONFLICT
    TOO_MANY_STORES = "too_many_stores", HTTPStatus.CONFLICT
    STORE_NOT_FOUND = "store_not_found", HTTPStatus.NOT_FOUND
    NO_PRICED_ITEM = "no_priced_item", HTTPStatus.UNPROCESSABLE_ENTITY
    ALREADY_PURCHASED = "already_purchased", HTTPStatus.CONFLICT

    NOT_A_RECEIPT_CODE = "not_a_receipt_code", HTTPStatus.UNPROCESSABLE_ENTITY
    UNSUPPORTED_STATE = "unsupported_state", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_RECEIPT = "invalid_receipt", HTTPStatus.UNPROCESSABLE_ENTITY
    TEST_RECEIPT = "test_receipt", HTTPStatus.UNPROCESSABLE_ENTITY
    RECEIPT_CANCELLED = "receipt_cancelled", HTTPStatus.UNPROCESSABLE_ENTITY
    RECEIPT_NOT_TRANSMITTED = "receipt_not_transmitted", HTTPStatus.NOT_FOUND
    TOO_MANY_RECEIPT_ITEMS = "too_many_receipt_items", HTTPStatus.UNPROCESSABLE_ENTITY
    PORTAL_UNAVAILABLE = "portal_unavailable", HTTPStatus.SERVICE_UNAVAILABLE
    RECEIPT_ALREADY_IMPORTED = "receipt_already_imported", HTTPStatus.CONFLICT
    RECEIPT_IMPORT_EXPIRED = "receipt_import_expired", HTTPStatus.NOT_FOUND

    PRO_REQUIRED = "pro_required", HTTPStatus.FORBIDDEN
    INVALID_PURCHASE_TOKEN = "invalid_purchase_token", HTTPStatus.UNPROCESSABLE_ENTITY
    SUBSCRIPTION_LINKED_ELSEWHERE = "subscription_linked_elsewhere", HTTPStatus.CONFLICT
    VERIFIER_UNAVAILABLE = "verifier_unavailable", HTTPStatus.SERVICE_UNAVAILABLE


class ApiError(Exception):
    """Ends a request with an error reply or, inside a sync batch, rejects one operation."""

    def __init__(self, code: ErrorCode, message: str, purchase_id: UUID | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.purchase_id = purchase_id


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    purchase_id: UUID | None = Field(default=None, description="With `receipt_already_imported`.")
