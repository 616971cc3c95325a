"""Gives every failure the same reply shape."""

from http import HTTPStatus
from uuid import UUID

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from cesta_clara.api.errors import ApiError, ErrorCode, ErrorResponse

MAX_MESSAGE_LENGTH = 500

_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.code, str(error), error.code.status, error.purchase_id)


def _handle_validation_error(error: HTTPError) -> Response:
    return _build_response(ErrorCode.INVALID_REQUEST, str(error.detail), error.status_code)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = _CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    response = _build_response(code, error.description or error.name, status)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error).__name__)
    code = ErrorCode.SERVICE_UNAVAILABLE
    return _build_response(code, "the database is unavailable; retry the request", code.status)


def _build_response(
    code: ErrorCode, message: str, status: int, purchase_id: UUID | None = None
) -> Response:
    response = jsonify(
        ErrorResponse(code=code, message=message[:MAX_MESSAGE_LENGTH], purchase_id=purchase_id)
    )
    response.status_code = status
    return response
