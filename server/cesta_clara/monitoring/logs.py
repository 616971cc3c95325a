"""One JSON object per line, without personal data.

Imports the standard library only, because gunicorn loads it before gevent patches the process.
"""

import json
import logging
import sys
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

APPLICATION_LOGGER_NAME = "cesta_clara"

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _get_safe_message(record),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = _describe_exceptions(record.exc_info[1])
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    # Libraries stay at WARNING: at INFO, the rate limiter logs IP addresses.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in (APPLICATION_LOGGER_NAME, "celery"):
        logging.getLogger(logger_name).setLevel(logging.INFO)


def format_gunicorn_log(_arbiter: object) -> None:
    """gunicorn's `on_starting` hook. Its own access log stays off."""
    for handler in logging.getLogger("gunicorn.error").handlers:
        handler.setFormatter(JsonFormatter())


def _get_safe_message(record: logging.LogRecord) -> str:
    if record.name.startswith(APPLICATION_LOGGER_NAME) or record.levelno < logging.WARNING:
        return record.getMessage()
    # The arguments of a library's error quote URLs, task arguments and exception texts. gunicorn
    # formats one message itself, with the client's address and request line.
    return str(record.msg).partition(" from ip=")[0]


def _describe_exceptions(error: BaseException) -> list[dict[str, object]]:
    """Types and stacks only. An exception's text can quote a row, an address or a request body."""
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return [
        {
            "type": f"{type(each).__module__}.{type(each).__qualname__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(each.__traceback__)
            ],
        }
        for each in chain
    ]
