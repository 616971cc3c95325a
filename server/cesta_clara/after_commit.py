"""Defers side effects, such as events and tasks, until the transaction has committed."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from cesta_clara.database import db

_CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. It must not raise or run SQL."""
    db.session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    for callback in session.info.pop(_CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    session.info.pop(_CALLBACKS_KEY, None)
