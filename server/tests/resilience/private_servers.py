"""PostgreSQL and Redis instances that a test may kill, on free loopback ports."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.polling import wait_until
from tests.support.ports import find_free_port

# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else None


class PrivateServer:
    def __init__(self, url, command, probe_command, crash_signal, **options):
        self.url = url
        self._command = command
        self._probe_command = probe_command
        self._crash_signal = crash_signal
        self._options = {"stdout": subprocess.DEVNULL, "stderr": subprocess.DEVNULL, **options}

    def start(self):
        self._process = subprocess.Popen(self._command, **self._options)
        wait_until(lambda: subprocess.run(self._probe_command, **self._options).returncode == 0, 30)

    def crash(self):
        self._process.send_signal(self._crash_signal)
        self._process.wait()

    @contextmanager
    def keep_running(self):
        self.start()
        try:
            yield self
        finally:
            self.crash()

    @contextmanager
    def keep_stopped(self):
        self.crash()
        try:
            yield
        finally:
            self.start()


@contextmanager
def run_postgresql():
    programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    port = str(find_free_port())
    with TemporaryDirectory() as directory:
        if POSTGRESQL_USER:
            shutil.chown(directory, POSTGRESQL_USER)
        options = {"user": POSTGRESQL_USER, "cwd": directory}
        initdb = [programs / "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8"]
        subprocess.run(
            [*initdb, "--no-sync", directory], check=True, capture_output=True, **options
        )
        server = PrivateServer(
            f"postgresql://postgres@127.0.0.1:{port}/postgres",
            [programs / "postgres", "-D", directory, "-h", "127.0.0.1", "-p", port, "-k", ""],
            [programs / "pg_isready", "--host=127.0.0.1", f"--port={port}"],
            # An immediate shutdown: the next start recovers from the write-ahead log.
            signal.SIGQUIT,
            **options,
        )
        with server.keep_running():
            yield server


def run_redis():
    port = str(find_free_port())
    return PrivateServer(
        f"redis://127.0.0.1:{port}/0",
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""],
        ["redis-cli", "-h", "127.0.0.1", "-p", port, "ping"],
        signal.SIGKILL,
    ).keep_running()
