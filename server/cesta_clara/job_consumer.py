"""The Celery worker's consumer, named by the `worker_consumer` setting."""

from contextlib import suppress

from celery.worker.consumer import Consumer


class ReconnectingConsumer(Consumer):
    def on_connection_error_after_connected(self, exc: Exception) -> None:
        # Celery 5.7 closes the lost connection twice. If the worker holds unacknowledged messages,
        # the second close raises AttributeError, and the worker would exit instead of reconnecting.
        with suppress(AttributeError):
            super().on_connection_error_after_connected(exc)
