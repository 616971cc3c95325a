"""Serve the stubs on the development ports."""

import logging

from werkzeug.serving import make_server

from dev.environment import DevEnvironment
from dev.stubs.app import create_stub_app
from dev.stubs.mailbox import Mailbox, start_smtp_sink


def serve_stubs() -> None:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    environment = DevEnvironment()
    mailbox = Mailbox()
    start_smtp_sink(mailbox, environment.smtp_port)
    # All interfaces, so that a phone on the same network reaches the stubs.
    server = make_server("0.0.0.0", environment.stub_port, create_stub_app(mailbox), threaded=True)
    print(f"Sample codes to scan: http://localhost:{environment.stub_port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    serve_stubs()
