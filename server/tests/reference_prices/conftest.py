import pytest

from tests.support.phone import sign_in_phone
from tests.support.reference_prices import BARCODE


@pytest.fixture
def phones(app):
    """Three different users."""
    return [sign_in_phone(app, f"shopper-{index}@example.com") for index in range(3)]


@pytest.fixture(autouse=True)
def task_queue(app, monkeypatch):
    """Holds the published tasks in place of Redis."""
    queue = []
    monkeypatch.setattr(
        app.extensions["celery"],
        "send_task",
        lambda name, arguments, **_: queue.append((name, arguments)),
    )
    return queue


@pytest.fixture
def run_tasks(app, task_queue):
    def run_queued_tasks():
        while task_queue:
            name, arguments = task_queue.pop(0)
            app.extensions["celery"].tasks[name](*arguments)

    return run_queued_tasks


@pytest.fixture
def read_prices(client, run_tasks):
    """Reads as a visitor, once the queued tasks have run."""

    def read_field(field="medianPrice"):
        run_tasks()
        response = client.get("/api/v1/reference-prices", query_string={"barcode": BARCODE})
        return [price[field] for price in response.json["prices"]]

    return read_field


@pytest.fixture
def run_nightly_task(app):
    celery = app.extensions["celery"]
    return celery.tasks[celery.conf.beat_schedule["refresh-reference-prices"]["task"]]
