"""The release entry point, for gunicorn (`app`) and for Celery (`celery_app`)."""

from cesta_clara.app import create_app
from cesta_clara.settings import load_settings

app = create_app(load_settings())
celery_app = app.extensions["celery"]
