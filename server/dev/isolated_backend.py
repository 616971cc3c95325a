"""The backend of the app's tests: prints its addresses as JSON and serves until stdin closes."""

import json
import sys

from dev.app import create_dev_app
from dev.isolated_services import serve_in_thread, start_isolated_services
from dev.worker_process import run_worker


def serve_isolated_backend() -> None:
    with (
        start_isolated_services() as services,
        run_worker(services.server_variables),
        serve_in_thread(create_dev_app(services.server_variables)) as api_port,
    ):
        addresses = {
            "apiUrl": f"http://127.0.0.1:{api_port}",
            "stubUrl": f"http://127.0.0.1:{services.environment.stub_port}",
            "databaseUrl": services.environment.database_url,
        }
        print(json.dumps(addresses), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    serve_isolated_backend()
