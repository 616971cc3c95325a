"""An SMTP sink that keeps the latest sign-in code of each address and serves it over HTTP."""

import asyncio
import email
import email.policy
import logging
import re
import threading
from http import HTTPStatus

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

CODE_PATTERN = re.compile(r"\b\d{6}\b")

logger = logging.getLogger(__name__)


class Mailbox:
    def __init__(self) -> None:
        self._codes_by_address: dict[str, str] = {}

    def get_latest_code(self, address: str) -> str | None:
        return self._codes_by_address.get(address.strip().lower())

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        code = find_code(envelope.original_content or b"")
        if code is None:
            return "554 Message contains no six-digit code"
        for address in envelope.rcpt_tos:
            self._codes_by_address[address.lower()] = code
            logger.info("Sign-in code for %s: %s", address, code)
        return "250 OK"


def find_code(raw_message: bytes) -> str | None:
    message = email.message_from_bytes(raw_message, policy=email.policy.default)
    body = message.get_body(preferencelist=("plain",))
    match = CODE_PATTERN.search(body.get_content()) if body else None
    return match.group() if match else None


def start_smtp_sink(mailbox: Mailbox, port: int) -> int:
    """Listen on loopback in a daemon thread and return the bound port (any free one for 0)."""
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(
            lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )
    )
    threading.Thread(target=loop.run_forever, daemon=True).start()
    return int(server.sockets[0].getsockname()[1])


def create_mailbox_blueprint(mailbox: Mailbox) -> Blueprint:
    blueprint = Blueprint("mailbox", __name__)

    @blueprint.get("/mailbox/latest-code")
    def get_latest_code() -> ResponseReturnValue:
        code = mailbox.get_latest_code(request.args["email"])
        if code is None:
            return {"message": "No code was mailed to this address"}, HTTPStatus.NOT_FOUND
        return {"code": code}

    return blueprint
