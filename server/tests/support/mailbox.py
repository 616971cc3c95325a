import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port


class Mailbox:
    """Keeps the messages that a local SMTP server receives."""

    def __init__(self, port):
        self.port = port
        self.reset()

    def reset(self):
        self.messages = []
        self.is_refusing = False

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()

    async def handle_DATA(self, _server, _session, envelope):
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def start_mailbox(**server_options):
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=30, **server_options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
