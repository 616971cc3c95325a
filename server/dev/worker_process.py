"""Run a Celery worker beside a test or benchmark server."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import IO

from dev.environment import SERVER_DIRECTORY

CELERY_APP = "cesta_clara.wsgi:celery_app"
WORKER_CONCURRENCY = 4

LogFile = IO[bytes] | int


@contextmanager
def run_worker(
    variables: Mapping[str, str], log_file: LogFile = subprocess.DEVNULL
) -> Iterator[int]:
    """Yield the id of the worker's parent process."""
    options = [f"--concurrency={WORKER_CONCURRENCY}", "--without-mingle", "--without-gossip"]
    process = subprocess.Popen(
        [sys.executable, "-m", "celery", "--quiet", f"--app={CELERY_APP}", "worker", *options],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **variables},
        stdin=subprocess.DEVNULL,
        stdout=log_file,
    )
    try:
        yield process.pid
    finally:
        # A cold shutdown, because a task may still be waiting for the slow sample receipt.
        process.send_signal(signal.SIGQUIT)
        process.wait()
