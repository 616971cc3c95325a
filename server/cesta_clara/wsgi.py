"""The release entry point, for gunicorn (`app`) and for Celery (`celery_app`)."""

from cesta_clara.app import create_app
from cesta_clara.settings import load_settings
from cesta_clara.subscriptions.verifier import RejectingVerifier

app = create_app(load_settings(), RejectingVerifier())
celery_app = app.extensions["celery"]
