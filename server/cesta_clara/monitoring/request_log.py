"""Gives each request an id, and logs its route without its query, address or user."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from cesta_clara.monitoring.logs import current_request_id

REQUEST_ID_HEADER = "X-Request-ID"
# A proxy's id is kept, unless it could carry anything but an id.
_REQUEST_ID = re.compile(r"[0-9a-fA-F-]{32,36}")

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    """Call it before any hook that can refuse a request."""
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.start_time = time.perf_counter()
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    current_request_id.set(proxy_id if _REQUEST_ID.fullmatch(proxy_id) else uuid4().hex)


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("Request finished", extra={"fields": fields})
    current_request_id.set(None)
    return response
