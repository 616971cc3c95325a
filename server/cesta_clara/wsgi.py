"""The release entry point, for gunicorn (`app`) and for Celery (`celery_app`)."""

import gc

from celery.signals import setup_logging

from cesta_clara.app import create_app
from cesta_clara.monitoring.logs import configure_logging
from cesta_clara.settings import load_settings
from cesta_clara.subscriptions.verifier import RejectingVerifier

configure_logging()
# With a receiver, Celery leaves the logging configuration as it is.
setup_logging.connect(lambda **_: None, weak=False)

app = create_app(load_settings(), RejectingVerifier())
celery_app = app.extensions["celery"]

# What exists now lives as long as the process. A full collection would stall a request to scan it.
gc.freeze()
