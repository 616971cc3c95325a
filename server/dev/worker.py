"""The development entry point of the Celery worker and scheduler."""

from dev.app import create_dev_app

celery_app = create_dev_app().extensions["celery"]
