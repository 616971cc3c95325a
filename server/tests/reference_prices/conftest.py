import pytest

from tests.support.phone import sign_in_phone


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
